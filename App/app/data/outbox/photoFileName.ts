import * as z from 'zod';

import { idSchema, photoOriginSchema } from '@stowshot/data';

import type { AddPhoto } from '../operation/upload';

const partsSchema = z.tuple([
  idSchema,
  idSchema,
  idSchema,
  idSchema,
  photoOriginSchema,
  z.coerce.number().int(),
]);

type PhotoFacts = Pick<
  AddPhoto,
  'photoId' | 'shipmentId' | 'stepId' | 'takenBy' | 'origin'
>;

/** A photo's file name says who took it, when and for what, so a file that lost its entry can still be sent. */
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
