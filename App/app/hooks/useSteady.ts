import { useCallback, useRef } from 'react';

/** One function for good, which calls the latest handler. A list's rows are then not all drawn again with it. */
export function useSteady<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  latest.current = handler;
  return useCallback((...args) => latest.current(...args), []);
}
