// What a container's door says besides its number.
import { i18n } from './language/i18n';

export const DOOR_WEIGHTS = ['maxGrossKg', 'tareKg', 'payloadKg'] as const;
export type DoorWeight = (typeof DOOR_WEIGHTS)[number];

export const DOOR_FIELDS = ['sizeType', ...DOOR_WEIGHTS] as const;
export type DoorField = (typeof DOOR_FIELDS)[number];

/** An ISO 6346 size-and-type code, such as 45G1, gives a length, a height, a type and its variant. */
const SIZE_TYPE = /^(.)([0245689CDEFLMNP])(.)(\d)$/;

const FEET: Record<string, number> = {
  1: 10,
  2: 20,
  3: 30,
  4: 40,
  L: 45,
  M: 48,
};

/** 9'6" high, in the standard width and the two wider ones. */
const HIGH_CUBE = ['5', 'E', 'N'];

type Names = (feet: number) => [ordinary: string, highCube?: string];

/** By type and variant, or else by type. */
const NAMES: Record<string, Names> = {
  G: feet => [
    i18n.t("{feet}' general purpose", { feet }),
    i18n.t("{feet}' high cube", { feet }),
  ],
  R: feet => [
    i18n.t("{feet}' reefer", { feet }),
    i18n.t("{feet}' high cube reefer", { feet }),
  ],
  U: feet => [
    i18n.t("{feet}' open top", { feet }),
    i18n.t("{feet}' high cube open top", { feet }),
  ],
  P: feet => [
    i18n.t("{feet}' flat rack", { feet }),
    i18n.t("{feet}' high cube flat rack", { feet }),
  ],
  P0: feet => [i18n.t("{feet}' platform", { feet })],
  H: feet => [i18n.t("{feet}' insulated", { feet })],
  V: feet => [i18n.t("{feet}' ventilated", { feet })],
  B: feet => [i18n.t("{feet}' dry bulk", { feet })],
  T: feet => [i18n.t("{feet}' tank", { feet })],
  K: feet => [i18n.t("{feet}' tank", { feet })],
};

/** "40' high cube" for 45G1. Null for anything that is no known code. */
export function describeSizeType(code: string): string | null {
  const [, length = '', height = '', type = '', variant = ''] =
    SIZE_TYPE.exec(code.replace(/\s/g, '').toUpperCase()) ?? [];
  const feet = FEET[length];
  const names = NAMES[type + variant] ?? NAMES[type];
  if (!feet || !names) return null;
  const [ordinary, highCube = ordinary] = names(feet);
  return HIGH_CUBE.includes(height) ? highCube : ordinary;
}
