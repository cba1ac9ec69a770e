import { everyItemOf, type Step, type TagItem } from '@stowshot/data';

const CARRIED_TITLE: TagItem = {
  id: 'carried',
  kind: 'title',
  label: 'From another step',
  required: false,
  order: 0,
};

/**
 * A step's items, and those others that are in use on its photos: deleted ones, then under a title those that a moved
 * photo brought along. Only the step's own are required here.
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
  const carried = used(
    allSteps.filter(({ id }) => id !== step.id).flatMap(everyItemOf),
  );
  return [
    ...step.items,
    ...used(step.archivedItems),
    ...(carried.length > 0 ? [CARRIED_TITLE, ...carried] : []),
  ];
}
