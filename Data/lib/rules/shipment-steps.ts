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

/**
 * The steps to show for one shipment: those that it follows, then any other step or item under which
 * something was recorded. The latter come back among `items`, and are never required.
 */
export function stepsOfShipment({
  masterId,
  allSteps,
  frozenSteps,
  photos,
}: StepSources): Step[] {
  const followed = frozenSteps ?? currentSteps(allSteps, masterId);
  const photographed = new Set(photos.map(photo => photo.stepId));
  const tagged = new Set(
    photos.flatMap(photo => photo.tags.map(tag => tag.tagItemId)),
  );
  const optional = (item: TagItem): TagItem => ({ ...item, required: false });

  const others = allSteps
    .filter(
      step =>
        photographed.has(step.id) && !followed.some(({ id }) => id === step.id),
    )
    .map(step => ({ ...step, minPhotos: 0, items: step.items.map(optional) }));

  return [...followed, ...others].map(step => {
    const latest = allSteps.find(({ id }) => id === step.id) ?? step;
    const unlisted = everyItemOf(latest).filter(
      item => !step.items.some(({ id }) => id === item.id),
    );
    return {
      ...step,
      items: [
        ...step.items,
        ...unlisted.filter(item => tagged.has(item.id)).map(optional),
      ],
      archivedItems: unlisted.filter(item => !tagged.has(item.id)),
    };
  });
}

/** Every item by its id. Where steps repeat, the later wins, so pass a shipment's own steps last. */
export function indexItems(steps: readonly Step[]): Map<string, TagItem> {
  return new Map(steps.flatMap(everyItemOf).map(item => [item.id, item]));
}
