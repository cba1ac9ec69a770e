import { useCallback, useRef } from 'react';

/**
 * A function whose identity never changes, and which calls the latest handler. So a list's memoised rows are not
 * redrawn for a new handler.
 */
export function useSteady<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  latest.current = handler;
  return useCallback((...args) => latest.current(...args), []);
}
