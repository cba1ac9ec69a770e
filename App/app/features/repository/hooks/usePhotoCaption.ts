import { describePhotoTime, type PhotoTime, type Step } from '@stowshot/data';

import { type ListedPhoto, useAllSteps, useTimeZone } from '@app/data';

interface PhotoCaption {
  stepName: string;
  time: PhotoTime;
}

/** What a photo is of, and when. Its shipment's steps, if given, keep the names that they were submitted with. */
export function usePhotoCaption(
  photo: ListedPhoto,
  shipmentSteps: Step[] = [],
): PhotoCaption {
  const steps = [...shipmentSteps, ...useAllSteps()];
  return {
    stepName: steps.find(({ id }) => id === photo.stepId)?.name ?? 'Photo',
    time: describePhotoTime(photo, useTimeZone()),
  };
}
