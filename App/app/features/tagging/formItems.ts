import type { TagItem } from '@stowshot/data';

import { partsOf } from '@app/features/tagKinds/table';

export function takesInput(item: Pick<TagItem, 'kind'>): boolean {
  return item.kind !== 'title';
}

export function takesText(item: Pick<TagItem, 'kind'>): boolean {
  return takesInput(item) && !!partsOf(item.kind).typed;
}
