import {
  citePhotos,
  describePhotoTime,
  type PhotoTime,
  type SharedPhoto,
  type SharedShipment,
  zoneOf,
} from '@stowshot/data';

/** A photo with all that is said about it. */
export interface Figure extends SharedPhoto {
  stepName: string;
  time: PhotoTime;
}

/** Opens the viewer on the photo with this number. */
export type OpenFigure = (number: number) => void;

/** In the order of their numbers. */
export function figuresOf({
  organisation,
  site,
  steps,
  photos,
}: SharedShipment): Figure[] {
  return photos.map(photo => ({
    ...photo,
    stepName: steps.find(({ id }) => id === photo.stepId)?.name ?? '',
    time: describePhotoTime(photo, zoneOf({ site, organisation })),
  }));
}

export function nameOf({ number, stepName }: Figure): string {
  return `${citePhotos([number])} · ${stepName}`;
}
