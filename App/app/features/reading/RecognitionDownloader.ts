import { useEffect } from 'react';

import { useHasRole, useOnline, useRecordsLoaded } from '@app/data';
import { useDevice } from '@app/device';

/** Leaves the connection to the first screen's fonts and photos. */
const HEAD_START_MS = 2000;

/** Fetches what Read text and Scan QR need, for those who take photos, once their shipments are on screen. */
export function RecognitionDownloader(): null {
  const { recognition } = useDevice();
  const takesPhotos = useHasRole('operator');
  const loaded = useRecordsLoaded();
  const online = useOnline();

  useEffect(() => {
    if (!takesPhotos || !loaded || !online) return;
    // What a lost signal cuts short is fetched on reconnecting, or on first use.
    const timer = setTimeout(
      () => void recognition.prepare?.().catch(() => undefined),
      HEAD_START_MS,
    );
    return () => clearTimeout(timer);
  }, [recognition, takesPhotos, loaded, online]);

  return null;
}
