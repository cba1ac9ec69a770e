import { useEffect, useState } from 'react';

import { pinRefusal } from '@stowshot/data';

import { pinWaitOf } from '@app/data/crew';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

const TICK_MS = 250;

/** While this person must wait after wrong PINs, a sentence that counts the time down. */
export function usePinWait(workerId: string): string | undefined {
  const dispatch = useStoreDispatch();
  const pass = useStoreSelector(state => state.crew.passes[workerId]);
  const [words, setWords] = useState<string>();

  useEffect(() => {
    function tick(): void {
      const waitMs = dispatch(pinWaitOf(workerId));
      setWords(
        pass && waitMs > 0
          ? pinRefusal('pin_delayed', pass.wrongTries, waitMs).detail
          : undefined,
      );
    }
    tick();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [dispatch, pass, workerId]);
  return words;
}
