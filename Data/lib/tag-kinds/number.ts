import * as z from 'zod';

import { DOOR_WEIGHTS, type DoorWeight } from '../door';
import { i18n } from '../language/i18n';
import { type Bound, boundSchema, unitSchema } from '../model/quantity';
import {
  meaningsOf,
  MOST_DIGITS,
  normaliseNumberText,
  showQuantity,
  splitNumberText,
  statedValue,
  understand,
} from '../quantities/understand';
import { measureAlike, namesUnit } from '../quantities/units';
import { type KindRules, PLAIN, presentAsCode } from './kind';

type NumberSettings = Partial<{
  unit: string;
  min: Bound;
  max: Bound;
  /** AI fill reads this weight from the container's door. */
  doorWeight: DoorWeight;
}>;

function error(
  value: string,
  { unit, min, max }: NumberSettings,
): string | null {
  if (understand(value, unit)) return null;
  const parts = splitNumberText(value);
  if (!parts || (parts.suffix && !namesUnit(parts.suffix, unit ?? null)))
    return unit
      ? i18n.t('Enter a number in {unit}, such as 12 or 12.5', { unit })
      : i18n.t('Enter a number, such as 12 or 12.5');
  // Only a serial number is this long, and that needs no quantity.
  return (unit ?? min ?? max) === undefined
    ? null
    : i18n.t('Enter at most {most} digits', { most: MOST_DIGITS });
}

export const number: KindRules<NumberSettings> = {
  ...PLAIN,
  settings: {
    unit: unitSchema,
    min: boundSchema(() => i18n.t('Minimum')),
    max: boundSchema(() => i18n.t('Maximum')),
    doorWeight: z.enum(DOOR_WEIGHTS, {
      error: () =>
        i18n.t('Door weight must be one of {codes}', {
          codes: DOOR_WEIGHTS.join(', '),
        }),
    }),
  },
  settingErrors: ({ unit, min, max, doorWeight }) => ({
    ...(unit &&
      !understand(`1 ${unit}`, unit) && {
        unit: i18n.t('A unit cannot begin like a number'),
      }),
    ...(doorWeight &&
      !measureAlike(unit, 'kg') && {
        unit: i18n.t('A weight from the door needs the unit kg, lb or t'),
      }),
    ...(typeof min === 'number' &&
      typeof max === 'number' &&
      min > max && { max: i18n.t('The maximum cannot be below the minimum') }),
  }),
  normalise: normaliseNumberText,
  meanings: (value, { unit }) => meaningsOf(value, unit),
  error,
  present: tag => presentAsCode({ value: statedValue(tag, showQuantity) }),
};
