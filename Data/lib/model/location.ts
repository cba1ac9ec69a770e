import * as z from 'zod';

/** Where a photo was taken, in WGS 84 degrees, to within `accuracy` metres. */
export const locationSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  accuracy: z.number(),
});
export type PhotoLocation = z.infer<typeof locationSchema>;

/** A number in a multipart form, where every field is text. */
function decimalSchema(
  label: string,
  least: number,
  most: number,
): z.ZodType<number, string> {
  const message = `${label} must be a number from ${least} to ${most}`;
  return z
    .string(message)
    .regex(/^[+-]?\d+(\.\d+)?([eE][+-]?\d+)?$/, message)
    .transform(Number)
    .pipe(z.number(message).min(least, message).max(most, message));
}

export const locationFieldsSchema = z.object({
  latitude: decimalSchema('Latitude', -90, 90),
  longitude: decimalSchema('Longitude', -180, 180),
  // No two places on Earth are further apart.
  accuracy: decimalSchema('Accuracy', 0, 20_000_000),
});
