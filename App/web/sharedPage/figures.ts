import {
  type Flag,
  flagsOf,
  formatInZone,
  type SharedPhoto,
  type SharedShipment,
} from '@stowshot/data';

/** A photo with all that is said about it. */
export interface Figure extends SharedPhoto {
  /** From 1. A reader can cite the photo by it. */
  number: number;
  stepName: string;
  timeZone: string;
  flags: Flag[];
}

export type OpenFigure = (figure: Figure) => void;

export function figuresOf({
  organisation: { timeZone },
  steps,
  photos,
}: SharedShipment): Figure[] {
  return photos.map((photo, index) => ({
    ...photo,
    number: index + 1,
    stepName: steps.find(({ id }) => id === photo.stepId)?.name ?? '',
    timeZone,
    flags: flagsOf(photo, new Map(photo.tags.map(tag => [tag.tagItemId, tag]))),
  }));
}

export function nameOf({ number, stepName }: Figure): string {
  return `Photo ${number} · ${stepName}`;
}

/** An import time must never pass for a capture time. */
export function timeOf({ imported, takenAt, timeZone }: Figure): string {
  return `${imported ? 'Imported' : 'Taken'} ${formatInZone(takenAt, timeZone)}`;
}
