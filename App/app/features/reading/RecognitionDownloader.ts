import { useEffect } from 'react';

import { useHasRole, useOnline, useRecordsLoaded } from '@app/data';
import { useDevice } from '@app/device';

/** Fetches what Read text and Scan QR need, for those who take photos, once their shipments are on screen. */
export function RecognitionDownloader(): null {
  const { recognition } = useDevice();
  const takesPhotos = useHasRole('operator');
  const loaded = useRecordsLoaded();
  const online = useOnline();

  useEffect(() => {
    // What a lost signal cuts short is fetched on reconnecting, or on first use.
    if (takesPhotos && loaded && online)
      recognition.prepare?.().catch(() => undefined);
  }, [recognition, takesPhotos, loaded, online]);

  return null;
}
