import { useState } from 'react';

import type { TagEdit } from '@stowshot/data';

import { keepPhoto, type Retake } from '@app/data';
import { useDevice } from '@app/device';
import type { Intake } from '@app/features/camera/intake';
import { useStoreDispatch } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

interface Keeper {
  /** Resolves to the ids of the photos that are now safe in the queue. The first may be the retake of another. */
  keep: (
    intake: Intake,
    retake?: Retake,
  ) => Promise<{ photoIds: string[]; complete: boolean }>;
  /** What the last call could not keep, and why. */
  failures: string[];
}

export function useKeepPictures(
  place: { shipmentId: string; stepId: string },
  /** The tag that Pass and Fail answer. */
  checkId?: string,
): Keeper {
  const device = useDevice();
  const dispatch = useStoreDispatch();
  const [failures, setFailures] = useState<string[]>([]);

  const keep: Keeper['keep'] = async (
    { pictures, refusals, origin, location, answer },
    retake,
  ) => {
    const photoIds: string[] = [];
    const reasons = [...refusals];
    const tags: TagEdit[] | undefined =
      answer && checkId
        ? [{ tagItemId: checkId, value: answer, source: 'manual' }]
        : undefined;
    try {
      for (const picture of pictures) {
        const asRetake = photoIds.length === 0 ? retake : undefined;
        const shot = { ...place, picture, origin, location, tags, ...asRetake };
        photoIds.push(await dispatch(keepPhoto(shot)));
      }
    } catch (error) {
      pictures
        .slice(photoIds.length)
        .forEach(picture => device.photoFiles.release(picture));
      reasons.unshift(problemOf(error).detail);
    }
    if (reasons.length > 0) device.vibrate('error');
    setFailures(reasons);
    return { photoIds, complete: reasons.length === 0 };
  };

  return { keep, failures };
}
