import { useEffect, useEffectEvent } from 'react';

import { isNumberKind, type Reading } from '@stowshot/data';

import { useOnline } from '@app/data';

import type { Reader, Subject } from '../keptReadings';
import { usePhotoReadings } from './usePhotoReadings';

/** Counted from the screen's first frame, which leaves time to show the photo too. */
const HEAD_START_MS = 250;

/**
 * Has photos read before anyone asks: by the server or, without a connection, by the device. It fills nothing, and
 * says nothing of a failure.
 */
export function useReadUnasked(
  subjects: readonly Subject[],
  onDeviceReading?: (reading: Reading) => void,
): void {
  const { unasked } = usePhotoReadings();
  const reader: Reader = useOnline() ? 'server' : 'device';
  const wanted = subjects.map(({ photoId, kinds }) => [photoId, kinds]).join();

  const deliver = useEffectEvent((reading: Reading) =>
    onDeviceReading?.(reading),
  );
  const readAll = useEffectEvent(async (unwanted: AbortSignal) => {
    for (const subject of subjects) {
      if (reader === 'device' && !subject.kinds.some(isNumberKind)) continue;
      const reading = await unasked(reader, subject, unwanted);
      if (unwanted.aborted) return;
      if (reading && reader === 'device') deliver(reading);
    }
  });

  useEffect(() => {
    if (!wanted) return;
    const unwanted = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => void readAll(unwanted.signal), HEAD_START_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      unwanted.abort();
    };
  }, [wanted, reader]);
}
