import { useEffect, useState } from 'react';

import { useDevice } from '@app/device';
import { useAppInView } from '@app/hooks/useAppInView';

/** Longer than the longest wait between two tries, and short enough that a dead link does not empty the battery. */
const PATIENCE_MS = 15 * 60_000;

/** Keeps a phone's app running out of view until `entriesLeft` is 0, or has stopped falling. */
export function useBackgroundTime(entriesLeft: number, notice: string): void {
  const { background } = useDevice().power;
  const inView = useAppInView();
  const [stalled, setStalled] = useState(false);
  const wanted = entriesLeft > 0 && !stalled;

  useEffect(() => {
    if (inView || entriesLeft === 0) return;
    const timer = setTimeout(() => setStalled(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setStalled(false);
    };
  }, [entriesLeft, inView]);

  // Asks again on coming into view, since the system may have refused or ended the last permission to run.
  useEffect(() => {
    if (wanted) background?.keepRunning(notice);
  }, [background, inView, notice, wanted]);

  useEffect(() => {
    if (wanted) return () => background?.letSleep();
  }, [background, wanted]);
}
