import * as z from 'zod';

import { i18n } from '../language/i18n';
import { openEnum } from '../open-enum';
import { idSchema, instantSchema } from './fields';
import { userSchema } from './user';

export const PIN_LENGTH = 6;

const RUNS = '01234567890 09876543210';
/** Shapes on the keypad, and the like. */
const FAVOURITES = '102030 123321 123654 147258 159357 159753 789456';

/** Whether a colleague would try it early on: 111111, 121212, 123123, 654321 or 112233. */
function isGuessable(pin: string): boolean {
  return (
    /^(\d{1,3})\1+$/.test(pin) ||
    RUNS.includes(pin.replace(/(\d)\1+/g, '$1')) ||
    FAVOURITES.includes(pin)
  );
}

const NOT_A_PIN = { error: () => i18n.t('A PIN has six digits') };

export const pinSchema = z
  .string(NOT_A_PIN)
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), NOT_A_PIN);

export const newPinSchema = pinSchema.refine(pin => !isGuessable(pin), {
  error: () => i18n.t('This PIN is too easy to guess. Choose another'),
});

/** Someone who may unlock the organisation's shared devices. */
export const workerSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    lastDay: z.string().nullable(),
    homeSiteId: idSchema.nullable(),
    language: userSchema.shape.language,
    /** Changes whenever the PIN does, and tells nothing about it. */
    pinVersion: z.string(),
    /** They have only the first PIN that an admin gave them. */
    mustChangePin: z.boolean(),
  })
  .meta({ id: 'Worker' });
export type Worker = z.infer<typeof workerSchema>;

export const firstPinSchema = z.object({
  user: userSchema,
  /** Null once they have chosen their own. */
  pin: z.string().nullable(),
});
export type FirstPin = z.infer<typeof firstPinSchema>;

const PIN_EVENT_KINDS = [
  'issued',
  'reset',
  'printed',
  'chosen',
  'changed',
  'removed',
] as const;
export type PinEventKind = (typeof PIN_EVENT_KINDS)[number];

/** A PIN is `chosen` in place of a first PIN, and `changed` from one that was chosen. Admins do the rest. */
export const pinEventSchema = z
  .object({
    kind: openEnum(PIN_EVENT_KINDS),
    at: instantSchema,
    /** The admin who did it, if that is known. */
    byName: z.string().nullable(),
    /** Where it was chosen or changed, if that is known. */
    deviceName: z.string().nullable(),
  })
  .meta({ id: 'PinEvent' });
export type PinEvent = z.infer<typeof pinEventSchema>;
