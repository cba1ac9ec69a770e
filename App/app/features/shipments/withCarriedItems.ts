import { difference } from 'es-toolkit';

import {
  deletedItems,
  everyItemOf,
  i18n,
  type Step,
  type TagItem,
} from '@stowshot/data';

function underTitle(id: string, label: string, items: TagItem[]): TagItem[] {
  const title: TagItem = {
    id,
    kind: 'title',
    label,
    required: false,
    order: 0,
  };
  return items.length > 0 ? [title, ...items] : [];
}

/**
 * A step's items, and those others that are in use on its photos: any added since Submit, then under titles the
 * deleted ones and those that a moved photo brought along. Only the step's own are required here.
 */
export function withCarriedItems(
  step: Step,
  allSteps: readonly Step[],
  inUse: ReadonlySet<string>,
): TagItem[] {
  const used = (items: TagItem[]): TagItem[] =>
    items
      .filter(({ id }) => inUse.has(id))
      .map(item => ({ ...item, required: false }));
  const deleted = deletedItems(step, allSteps);
  const foreign = allSteps
    .filter(({ id }) => id !== step.id)
    .flatMap(everyItemOf);
  return [
    ...step.items,
    ...used(difference(step.archivedItems, deleted)),
    ...underTitle('deleted', i18n.t('Deleted from the master'), used(deleted)),
    ...underTitle('foreign', i18n.t('From another step'), used(foreign)),
  ];
}
