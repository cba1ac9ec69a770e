import * as z from 'zod';

import { idSchema, photoOriginSchema } from '@stowshot/data';

import type { Change } from './entry';

const partsSchema = z.tuple([
  idSchema,
  idSchema,
  idSchema,
  idSchema,
  photoOriginSchema,
  z.coerce.number().int(),
]);

type PhotoFacts = Omit<Change<'addPhoto'>, 'kind' | 'fileName'>;

/** A photo's file name says all that its outbox entry does, so a file that lost its entry can still be sent. */
export function toPhotoFileName(facts: PhotoFacts, takenAt: Date): string {
  const { photoId, shipmentId, stepId, takenBy, origin } = facts;
  // iOS shows no image file that lacks an extension. Everything judges the format by content.
  return `${[photoId, shipmentId, stepId, takenBy, origin, takenAt.getTime()].join('_')}.jpg`;
}

export function fromPhotoFileName(
  fileName: string,
): { facts: PhotoFacts; takenAt: Date } | null {
  const parts = partsSchema.safeParse(
    fileName.replace(/\.jpg$/, '').split('_'),
  );
  if (!parts.success) return null;
  const [photoId, shipmentId, stepId, takenBy, origin, time] = parts.data;
  return {
    facts: { photoId, shipmentId, stepId, takenBy, origin },
    takenAt: new Date(time),
  };
}
