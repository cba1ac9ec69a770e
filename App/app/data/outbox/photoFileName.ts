// A photo's file name says who took it, when, where and for what, so a file that lost its entry can still be sent.
// Most parts are written in base 36: a name may have 255 bytes, and a phone puts the file's size in front of it.
import * as z from 'zod';

import { idSchema, photoOriginSchema } from '@stowshot/data';

import { type Stamp, stampOn } from '../clock/stamp';
import type { AddPhoto } from '../operation/upload';

type PhotoFacts = Stamp &
  Pick<
    AddPhoto,
    | 'photoId'
    | 'shipmentId'
    | 'stepId'
    | 'takenBy'
    | 'origin'
    | 'replaces'
    | 'location'
  >;

/** Each step is about a metre. */
const STEPS_PER_DEGREE = 100_000;

function packId(id: string): string {
  return BigInt(`0x${id.replaceAll('-', '')}`).toString(36);
}

function unpackId(packed: string): string {
  return [...packed]
    .reduce(
      (sum, digit) => sum * BigInt(36) + BigInt(parseInt(digit, 36)),
      BigInt(0),
    )
    .toString(16)
    .padStart(32, '0')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function packNumbers(numbers: (number | undefined)[] = []): string {
  return numbers
    .flatMap(number =>
      number === undefined ? [] : Math.round(number).toString(36),
    )
    .join('~');
}

const numbersSchema = z
  .string()
  .regex(/^(-?[\da-z]{1,9}(~|$))*$/)
  .optional()
  .transform(packed =>
    packed ? packed.split('~').map(each => parseInt(each, 36)) : [],
  );

const anyIdSchema = idSchema.or(
  z
    .string()
    .regex(/^[\da-z]{1,25}$/)
    .transform(unpackId),
);

const partsSchema = z.object({
  always: z.tuple([
    idSchema,
    anyIdSchema,
    anyIdSchema,
    anyIdSchema,
    photoOriginSchema,
    z.coerce.number().int(),
  ]),
  clock: numbersSchema,
  place: numbersSchema,
  replaces: anyIdSchema.optional(),
});

export function toPhotoFileName(facts: PhotoFacts): string {
  const { photoId, shipmentId, stepId, takenBy, origin } = facts;
  const { madeAt, basis, location, replaces } = facts;
  const parts = [
    photoId,
    ...[shipmentId, stepId, takenBy].map(packId),
    origin,
    basis?.time ?? Date.parse(madeAt),
    packNumbers([
      basis?.notBefore,
      basis?.gap?.earliest,
      basis?.gap?.reading.wall,
    ]),
    packNumbers(
      location && [
        location.latitude * STEPS_PER_DEGREE,
        location.longitude * STEPS_PER_DEGREE,
        Math.ceil(location.accuracy),
      ],
    ),
    replaces && packId(replaces),
  ];
  // iOS shows no image file that lacks an extension. Everything judges the format by content.
  return `${parts.join('_')}.jpg`;
}

function stampFrom(time: number, [notBefore, earliest, wall]: number[]): Stamp {
  if (notBefore === undefined) return { madeAt: new Date(time).toISOString() };
  if (earliest === undefined || wall === undefined)
    return stampOn({ time, notBefore });
  // The stopwatch is left out of the name, as if it had been restarted since.
  const reading = { wall, steady: 0, run: '', countsSleep: false };
  return stampOn({ time, notBefore, gap: { reading, earliest } });
}

function locationFrom([
  north = 0,
  east = 0,
  accuracy,
]: number[]): PhotoFacts['location'] {
  if (accuracy === undefined) return undefined;
  return {
    latitude: north / STEPS_PER_DEGREE,
    longitude: east / STEPS_PER_DEGREE,
    accuracy,
  };
}

export function fromPhotoFileName(fileName: string): PhotoFacts | null {
  const written = fileName.replace(/\.jpg$/, '').split('_');
  const [clock, place, replaces] = written.slice(6);
  const { data: parts } = partsSchema.safeParse({
    always: written.slice(0, 6),
    clock,
    place,
    replaces: replaces || undefined,
  });
  if (!parts) return null;
  const [photoId, shipmentId, stepId, takenBy, origin, time] = parts.always;
  return {
    ...{ photoId, shipmentId, stepId, takenBy, origin },
    ...stampFrom(time, parts.clock),
    location: locationFrom(parts.place),
    replaces: parts.replaces,
  };
}
