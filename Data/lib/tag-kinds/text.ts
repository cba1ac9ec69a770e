import { type KindRules, PLAIN } from './kind';

export const text: KindRules = { ...PLAIN, takesCodePart: true };
