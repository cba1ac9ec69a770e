import type { NamedChoice } from '@stowshot/data';

/** Whether a form asks for a customer or site at all. It does not where "None" is the only answer. */
export function hasChoice(
  entries: readonly NamedChoice[],
  chosenId?: string | null,
): boolean {
  return !!chosenId || entries.some(({ archived }) => !archived);
}
