import type { Step, TagItem } from '../model/step';

/** The title item that a tag stands under in its step. A deleted tag stands under none. */
export function titleOf(step: Step, itemId: string): TagItem | null {
  let title: TagItem | null = null;
  for (const item of step.items) {
    if (item.id === itemId) return title;
    if (item.kind === 'title') title = item;
  }
  return null;
}

/** A tag's name wherever no heading shows its title: "Return air · Temperature". */
export function withTitle(tag: {
  label: string;
  title?: string | undefined;
}): string {
  return tag.title ? `${tag.title} · ${tag.label}` : tag.label;
}

/** The same for an item of this step. */
export function titledLabel(step: Step, { id, label }: TagItem): string {
  return withTitle({ label, title: titleOf(step, id)?.label });
}
