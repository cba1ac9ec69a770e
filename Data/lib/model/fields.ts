import * as z from 'zod';

import { charactersOf, isStorable, toEnteredLine } from '../text';

export const idSchema = z.guid('This is not a valid id').toLowerCase();

// Judged in UTC, the zone in which a time comes back in replies.
function isPlausible(time: string): boolean {
  const year = new Date(time).getUTCFullYear();
  return year >= 1900 && year <= 2999;
}

export const instantSchema = z.iso
  .datetime({
    offset: true,
    error:
      'Give the time as ISO 8601 with a zone, such as 2027-01-31T09:30:00Z',
  })
  .refine(isPlausible, 'The year must be from 1900 to 2999');

export const daySchema = z.iso
  .date('Give the day as YYYY-MM-DD')
  .refine(isPlausible, 'The year must be from 1900 to 2999');

export function textSchema(label: string): z.ZodString {
  return z
    .string({
      error: issue =>
        issue.input === undefined
          ? `${label} is required`
          : `${label} must be text`,
    })
    .refine(isStorable, `${label} holds a character that cannot be stored`);
}

/** One line that a person typed, which may be empty. */
export function optionalLineSchema(
  label: string,
  maxLength: number,
): z.ZodString {
  return textSchema(label)
    .overwrite(toEnteredLine)
    .refine(
      text => charactersOf(text).length <= maxLength,
      `${label} may have at most ${maxLength} characters`,
    )
    .meta({ maxLength });
}

export function lineSchema(label: string, maxLength: number): z.ZodString {
  return optionalLineSchema(label, maxLength).min(1, `${label} is required`);
}

export function countSchema(label: string, most: number, least = 1): z.ZodInt {
  const message = `${label} must be a whole number from ${least} to ${most}`;
  return z.int(message).min(least, message).max(most, message);
}

export function allDiffer(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}
