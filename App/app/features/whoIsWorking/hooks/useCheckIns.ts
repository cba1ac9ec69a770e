import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';

import { useOnline, useOrganisation, usePeople, useSites } from '@app/data';
import { checkIn, selectPhotosHeld } from '@app/data/crew';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

const EVERY_MS = 5 * 60_000;
const RETRY_MS = 10_000;
const COUNT_SETTLES_MS = 3000;
const COUNT_DUE_MS = 30_000;

/** Checks in every few minutes, and whenever the roster or the number of waiting photos may have changed. */
export function useCheckIns(): void {
  const dispatch = useStoreDispatch();
  const online = useOnline();
  const people = usePeople();
  const sites = useSites();
  const { name, timeZone } = useOrganisation() ?? {};
  const self = useStoreSelector(state => state.session.user);
  const languages = useStoreSelector(state => state.language.unsent);
  const photos = useStoreSelector(selectPhotosHeld);
  const [settled] = useDebounce(photos, COUNT_SETTLES_MS, {
    maxWait: COUNT_DUE_MS,
  });
  // Zero is reported without waiting for the count to settle, since a phone in a pocket falls asleep once its last
  // photo has gone.
  const held = photos && settled;

  useEffect(() => {
    if (!online) return;
    const round = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function report(): Promise<void> {
      const pause = await dispatch(checkIn(round.signal)).then(
        () => EVERY_MS,
        () => RETRY_MS,
      );
      if (!round.signal.aborted) timer = setTimeout(() => void report(), pause);
    }
    void report();
    return () => {
      round.abort();
      clearTimeout(timer);
    };
  }, [dispatch, online, people, sites, name, timeZone, self, held, languages]);
}
