import type { ReadingKind } from '../model/reading';
import type { PhotoSummary } from '../model/shipment';
import type { Step, TagItem } from '../model/step';
import { NUMBER_KINDS } from '../numbers';
import { doorFieldOf } from './door-tags';

/** What the reader is asked for, to fill these items. It is never told what is expected. */
export function kindsToRead(items: readonly TagItem[]): ReadingKind[] {
  const numbers = NUMBER_KINDS.filter(kind =>
    items.some(item => item.kind === kind),
  );
  return items.some(doorFieldOf) ? [...numbers, 'door'] : numbers;
}

/** Whether the step lacks a value that the reader could find. Its photos are then read unasked. */
export function awaitsReading(
  step: Step,
  { coverage }: Pick<PhotoSummary, 'coverage'>,
): boolean {
  const unfilled = step.items.filter(
    ({ id }) => !coverage[step.id]?.includes(id),
  );
  return kindsToRead(unfilled).length > 0;
}
