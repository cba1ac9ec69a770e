import type { Step } from '@stowshot/data';

import { type ListedPhoto, useAllSteps, useFormatTime } from '@app/data';

interface PhotoCaption {
  stepName: string;
  /** An import time must never pass for a capture time. */
  verb: 'Taken' | 'Imported';
  time: string;
}

/** What a photo is of, and when. Its shipment's steps, if given, keep the names that they were submitted with. */
export function usePhotoCaption(
  photo: ListedPhoto,
  shipmentSteps: Step[] = [],
): PhotoCaption {
  const steps = [...shipmentSteps, ...useAllSteps()];
  return {
    stepName: steps.find(({ id }) => id === photo.stepId)?.name ?? 'Photo',
    verb: photo.imported ? 'Imported' : 'Taken',
    time: useFormatTime()(photo.takenAt),
  };
}
