import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@stowshot/data';

import { type Dispatch, useStoreDispatch } from '@app/redux';

/** Each tick comes this long after the full minute, so that the server's clock has passed it too. */
const MARGIN_MS = 1000;

function readerOf(dispatch: Dispatch): () => string {
  return () => dispatch((_dispatch, _getState, { clock }) => clock.now());
}

/**
 * Gives a function that tells the time. While `ticking`, it is replaced each minute, so that memos and effects which
 * depend on it run again.
 */
export function useNow(ticking: boolean): () => string {
  const dispatch = useStoreDispatch();
  const [now, setNow] = useState(() => readerOf(dispatch));
  useEffect(() => {
    if (!ticking) return;
    const timer = setTimeout(
      () => setNow(() => readerOf(dispatch)),
      MINUTE_MS - (Date.parse(now()) % MINUTE_MS) + MARGIN_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, now, ticking]);
  return now;
}
