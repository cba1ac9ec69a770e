import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';

/** Where a photo was taken, in WGS 84 degrees, to within `accuracy` metres. */
export const locationSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  accuracy: z.number(),
});
export type PhotoLocation = z.infer<typeof locationSchema>;

/** A number in a multipart form, where every field is text. */
function decimalSchema(
  label: Words,
  least: number,
  most: number,
): z.ZodType<number, string> {
  const message = {
    error: () =>
      i18n.t('{label} must be a number from {least} to {most}', {
        label: label(),
        least,
        most,
      }),
  };
  return z
    .string(message)
    .regex(/^[+-]?\d+(\.\d+)?([eE][+-]?\d+)?$/, message)
    .transform(Number)
    .pipe(z.number(message).min(least, message).max(most, message));
}

export const locationFieldsSchema = z.object({
  latitude: decimalSchema(() => i18n.t('Latitude'), -90, 90),
  longitude: decimalSchema(() => i18n.t('Longitude'), -180, 180),
  // No two places on Earth are further apart.
  accuracy: decimalSchema(
    () => i18n.t({ id: 'Accuracy [of a location]', message: 'Accuracy' }),
    0,
    20_000_000,
  ),
});
