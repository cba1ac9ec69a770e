import { useState } from 'react';

import {
  awaitsReading,
  kindsToRead,
  type Shipment,
  type Step,
} from '@stowshot/data';

import type { Subject } from '../keptReadings';
import { useReadUnasked } from './useReadUnasked';

/** Each reading uploads a small copy, so only the first few photos of a burst or a gallery pick are read. */
const MOST_IN_A_STEP = 4;

/** For a camera that stays open. Tell it of new photos, and the first few of a step that lacks a number are read. */
export function useReadShots(
  shipment: Shipment | undefined,
  step: Step | undefined,
): (photoIds: readonly string[]) => void {
  const [shots, setShots] = useState<(Subject & { stepId: string })[]>([]);
  useReadUnasked(shots);

  return photoIds => {
    if (!shipment || !step || !awaitsReading(step, shipment)) return;
    const about = { stepId: step.id, kinds: kindsToRead(step.items) };
    setShots(earlier =>
      [
        ...earlier.filter(({ stepId }) => stepId === step.id),
        ...photoIds.map(photoId => ({ photoId, ...about })),
      ].slice(0, MOST_IN_A_STEP),
    );
  };
}
