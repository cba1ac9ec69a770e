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
  const readAll = useEffectEvent((unwanted: AbortSignal) => {
    async function read(subject: Subject): Promise<void> {
      if (reader === 'device' && !subject.kinds.some(isNumberKind)) return;
      const reading = await unasked(reader, subject, unwanted);
      if (reading && reader === 'device' && !unwanted.aborted) deliver(reading);
    }
    requestAnimationFrame(() =>
      setTimeout(() => void Promise.all(subjects.map(read)), HEAD_START_MS),
    );
  });

  useEffect(() => {
    if (!wanted) return;
    const unwanted = new AbortController();
    readAll(unwanted.signal);
    return () => unwanted.abort();
  }, [wanted, reader]);
}
