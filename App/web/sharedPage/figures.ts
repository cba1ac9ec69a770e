import {
  describePhotoTime,
  type Flag,
  flagsOf,
  mismatchesOf,
  type PhotoTime,
  type SharedPhoto,
  type SharedShipment,
} from '@stowshot/data';

/** A photo with all that is said about it. */
export interface Figure extends SharedPhoto {
  stepName: string;
  time: PhotoTime;
  flags: Flag[];
}

/** Opens the viewer on the photo with this number. */
export type OpenFigure = (number: number) => void;

/** In the order of their numbers. */
export function figuresOf({
  organisation: { timeZone },
  shipment,
  steps,
  photos,
}: SharedShipment): Figure[] {
  const mismatches = mismatchesOf(shipment);
  return photos.map(photo => ({
    ...photo,
    stepName: steps.find(({ id }) => id === photo.stepId)?.name ?? '',
    time: describePhotoTime(photo, timeZone),
    flags: flagsOf(
      photo,
      new Map(photo.tags.map(tag => [tag.tagItemId, tag])),
      mismatches,
    ),
  }));
}

export function nameOf({ number, stepName }: Figure): string {
  return `Photo ${number} · ${stepName}`;
}
