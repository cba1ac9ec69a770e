import type { Photo } from '../model/photo';
import type { Step, TagItem } from '../model/step';

export function everyItemOf(step: Step): TagItem[] {
  return [...step.items, ...step.archivedItems];
}

/** The steps that a new shipment of this master goes through, in order. */
export function currentSteps(steps: readonly Step[], masterId: string): Step[] {
  return steps
    .filter(step => step.masterId === masterId && !step.archived)
    .sort((a, b) => a.order - b.order);
}

interface StepSources {
  masterId: string;
  /** At least every step, archived or not, of the masters that the shipment and its photos draw on. */
  allSteps: readonly Step[];
  /** The snapshot of a submitted or closed shipment. */
  frozenSteps?: readonly Step[] | undefined;
  photos: readonly Pick<Photo, 'stepId' | 'tags'>[];
}

const optional = (item: TagItem): TagItem => ({ ...item, required: false });

/**
 * A shipment's checklist: the steps that it follows, then any other that has a photo, and requires nothing. Each
 * step's `items` are what the shipment asks for, and its `archivedItems` are all others that it has or has had.
 */
export function checklistOf({
  masterId,
  allSteps,
  frozenSteps,
  photos,
}: StepSources): Step[] {
  const followed = frozenSteps ?? currentSteps(allSteps, masterId);
  const photographed = new Set(photos.map(photo => photo.stepId));
  const others = allSteps
    .filter(
      step =>
        photographed.has(step.id) && !followed.some(({ id }) => id === step.id),
    )
    .map(step => ({ ...step, minPhotos: 0, items: step.items.map(optional) }));

  return [...followed, ...others].map(step => {
    const latest = allSteps.find(({ id }) => id === step.id) ?? step;
    const archivedItems = everyItemOf(latest).filter(
      item => !step.items.some(({ id }) => id === item.id),
    );
    return { ...step, archivedItems };
  });
}

/** The items of a checklist's step that were deleted from its master, unless the shipment had been submitted by then. */
export function deletedItems(step: Step, allSteps: readonly Step[]): TagItem[] {
  const latest = allSteps.find(({ id }) => id === step.id);
  return step.archivedItems.filter(
    item => !latest?.items.some(({ id }) => id === item.id),
  );
}

/** The checklist as reports and exports show it: any other item that holds a value comes back among `items`. */
export function stepsOfShipment(sources: StepSources): Step[] {
  const tagged = new Set(
    sources.photos.flatMap(photo => photo.tags.map(tag => tag.tagItemId)),
  );
  return checklistOf(sources).map(step => ({
    ...step,
    items: [
      ...step.items,
      ...step.archivedItems.filter(({ id }) => tagged.has(id)).map(optional),
    ],
    archivedItems: step.archivedItems.filter(({ id }) => !tagged.has(id)),
  }));
}

/** Every item by its id. Where steps repeat, the later wins, so pass a shipment's own steps last. */
export function indexItems(steps: readonly Step[]): Map<string, TagItem> {
  return new Map(steps.flatMap(everyItemOf).map(item => [item.id, item]));
}
