import { keyWithSigns, type KindRules, PLAIN, presentAsCode } from './kind';

export const qr: KindRules = {
  ...PLAIN,
  keyOf: keyWithSigns,
  present: presentAsCode,
  takesCodePart: true,
};
