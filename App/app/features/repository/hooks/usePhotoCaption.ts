import { describePhotoTime, type PhotoTime, type Step } from '@stowshot/data';

import { type ListedPhoto, type SiteClock, useAllSteps } from '@app/data';

interface PhotoCaption {
  stepName: string;
  time: PhotoTime;
}

/** What a photo is of, and when. Its shipment's steps, if given, keep the names that they were submitted with. */
export function usePhotoCaption(
  photo: ListedPhoto,
  clock: SiteClock,
  shipmentSteps: Step[] = [],
): PhotoCaption {
  const steps = [...shipmentSteps, ...useAllSteps()];
  const time = describePhotoTime(photo, clock.timeZone);
  return {
    stepName: steps.find(({ id }) => id === photo.stepId)?.name ?? 'Photo',
    time: { ...time, text: clock.named(time.text, photo.takenAt) },
  };
}
