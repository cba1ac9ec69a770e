import type { Step, TagItem } from '../model/step';
import { withTitle } from './short-wording';
import { nameKey } from './worker-names';

/** The title item that a tag stands under in its step. A deleted tag stands under none. */
export function titleOf(step: Step, itemId: string): TagItem | null {
  let title: TagItem | null = null;
  for (const item of step.items) {
    if (item.id === itemId) return title;
    if (item.kind === 'title') title = item;
  }
  return null;
}

/** An item's label after the title that it stands under in this step. */
export function titledLabel(step: Step, { id, label }: TagItem): string {
  return withTitle({ label, title: titleOf(step, id)?.label });
}

type EditedItem = Pick<TagItem, 'kind' | 'label'> & { id?: string };

/** What tells each item from the others. Empty for a title, and for a tag that has no label yet. */
function namesOf(items: readonly EditedItem[]): string[] {
  let title: string | undefined;
  return items.map(({ kind, label }) => {
    if (kind === 'title') title = label;
    return kind === 'title' || !label
      ? ''
      : nameKey(withTitle({ label, title }));
  });
}

/**
 * The indexes of the tags that an edit would make read like another of their step. The API takes such twins, so those
 * that are stored may stay.
 */
export function newTwins(
  edited: readonly EditedItem[],
  stored: readonly EditedItem[],
): number[] {
  const names = namesOf(edited);
  const storedNames = namesOf(stored);
  const isUnchanged = (name: string, index: number): boolean =>
    name ===
    storedNames[stored.findIndex(({ id }) => id === edited[index]?.id)];
  const taken = new Set(names.filter(isUnchanged));
  return names.flatMap((name, index) => {
    const isTwin = !!name && taken.has(name) && !isUnchanged(name, index);
    taken.add(name);
    return isTwin ? index : [];
  });
}
