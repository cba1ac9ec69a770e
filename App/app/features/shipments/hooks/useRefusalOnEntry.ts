import type { Problem } from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';

/**
 * Passes a refusal on only if the screen opened with it. Null is no refusal, and undefined is not known yet. So a form
 * stays open if a colleague submits meanwhile, and what was typed then waits in "Needs attention".
 */
export function useRefusalOnEntry(
  refusal: Problem | null | undefined,
): Problem | null | undefined {
  const [entered, setEntered] = useDraftState('entered', false);
  if (refusal === null && !entered) setEntered(true);
  return entered ? null : refusal;
}
