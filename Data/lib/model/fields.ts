import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { charactersOf, isStorable, toEnteredLine } from '../text';

export const idSchema = z
  .guid({ error: () => i18n.t('This is not a valid id') })
  .toLowerCase();

const IMPLAUSIBLE = {
  error: () => i18n.t('The year must be from 1900 to 2999'),
};

// Judged in UTC, the zone in which a time comes back in replies.
function isPlausible(time: string): boolean {
  const year = new Date(time).getUTCFullYear();
  return year >= 1900 && year <= 2999;
}

export const instantSchema = z.iso
  .datetime({
    offset: true,
    error: () =>
      i18n.t(
        'Give the time as ISO 8601 with a zone, such as 2027-01-31T09:30:00Z',
      ),
  })
  .refine(isPlausible, IMPLAUSIBLE);

export const daySchema = z.iso
  .date({ error: () => i18n.t('Give the day as YYYY-MM-DD') })
  .refine(isPlausible, IMPLAUSIBLE);

export const archivedSchema = z
  .boolean({ error: () => i18n.t('Archived must be true or false') })
  .optional();

/** For `was`, in which a sender says what it last saw in the fields that it changes. */
export const WAS_NOT_AN_OBJECT = {
  error: (): string => i18n.t('Was must be an object'),
};

export function textSchema(label: Words): z.ZodString {
  return z
    .string({
      error: issue =>
        issue.input === undefined
          ? i18n.t('{label} is required', { label: label() })
          : i18n.t('{label} must be text', { label: label() }),
    })
    .refine(isStorable, {
      error: () =>
        i18n.t('{label} holds a character that cannot be stored', {
          label: label(),
        }),
    });
}

/** One line that a person typed, which may be empty. */
export function optionalLineSchema(
  label: Words,
  maxLength: number,
): z.ZodString {
  return textSchema(label)
    .overwrite(toEnteredLine)
    .refine(text => charactersOf(text).length <= maxLength, {
      error: () =>
        i18n.t('{label} may have at most {most} characters', {
          label: label(),
          most: maxLength,
        }),
    })
    .meta({ maxLength });
}

export function lineSchema(label: Words, maxLength: number): z.ZodString {
  return optionalLineSchema(label, maxLength).min(1, {
    error: () => i18n.t('{label} is required', { label: label() }),
  });
}

export function notACount(label: Words, most: number, least: number): Words {
  return () =>
    i18n.t('{label} must be a whole number from {least} to {most}', {
      label: label(),
      least,
      most,
    });
}

export function countSchema(label: Words, most: number, least = 1): z.ZodInt {
  return z
    .int({ error: notACount(label, most, least) })
    .min(least)
    .max(most);
}

export function allDiffer(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}
