import type { Photo, PhotoTag, Step, TagItem } from '@stowshot/data';

export interface TagLine {
  item: TagItem;
  /** One tag for each distinct value, invalid ones first. Empty for a title, or a required item with no value. */
  tags: PhotoTag[];
}

/** What is worth showing of a step's tags: the items that hold or need a value, under their titles. */
export function stepTagLines(
  step: Step,
  photos: readonly Pick<Photo, 'tags'>[],
): TagLine[] {
  const valuesOf = new Map(
    step.items.map(item => [item.id, new Map<string, PhotoTag>()]),
  );
  for (const tag of photos.flatMap(photo => photo.tags))
    valuesOf
      .get(tag.tagItemId)
      ?.set(JSON.stringify([tag.value, tag.quantity, tag.valid]), tag);

  return step.items
    .map(item => ({
      item,
      tags: [...(valuesOf.get(item.id)?.values() ?? [])].sort(
        (a, b) => Number(a.valid) - Number(b.valid),
      ),
    }))
    .filter(
      ({ item, tags }) =>
        item.kind === 'title' || item.required || tags.length > 0,
    )
    .filter(({ item }, index, lines) => {
      const following = lines[index + 1]?.item;
      return item.kind !== 'title' || (following && following.kind !== 'title');
    });
}
