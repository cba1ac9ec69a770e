import { type KindRules, PLAIN, presentAsCode } from './kind';

export const qr: KindRules = {
  ...PLAIN,
  present: presentAsCode,
  takesCodePart: true,
};
