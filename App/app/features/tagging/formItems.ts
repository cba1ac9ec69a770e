import { isKnownKind, type TagItem } from '@stowshot/data';

export function takesInput(item: Pick<TagItem, 'kind'>): boolean {
  return item.kind !== 'title';
}

export function takesText(item: Pick<TagItem, 'kind'>): boolean {
  return takesInput(item) && isKnownKind(item.kind) && item.kind !== 'check';
}
