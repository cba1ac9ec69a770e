import {
  isKnownKind,
  type Step,
  taggableItems,
  type TagItem,
} from '@stowshot/data';

import type { LocalPhoto } from '@app/data';

const CARRIED_TITLE: TagItem = {
  id: 'carried',
  kind: 'title',
  label: 'From another step',
  required: false,
  order: 0,
};

/** What a photo's form lists: its step's items in master order, then any tags that it brought along when it was moved. */
export function formItems(
  photo: LocalPhoto,
  step: Step,
  allSteps: readonly Step[],
): TagItem[] {
  const carried = taggableItems(
    photo,
    allSteps.filter(({ id }) => id !== step.id),
  );
  return carried.length > 0
    ? [...step.items, CARRIED_TITLE, ...carried]
    : step.items;
}

export function takesInput(item: Pick<TagItem, 'kind'>): boolean {
  return item.kind !== 'title';
}

export function takesText(item: Pick<TagItem, 'kind'>): boolean {
  return takesInput(item) && isKnownKind(item.kind) && item.kind !== 'check';
}
