import {
  everyItemOf,
  ProblemError,
  type Step,
  type User,
} from '@stowshot/data';

import type { Change, Entry } from './entry';
import type { LocalPhoto, LocalShipment } from './localRecords';

/** What the device knows at the moment that a person acts. */
export interface View {
  user: User;
  /** The person's own, oldest first. */
  entries: readonly Entry[];
  /** The ids of those that were refused, or wait for one that was. */
  stuck: ReadonlySet<string>;
  shipments: ReadonlyMap<string, LocalShipment>;
  photos: ReadonlyMap<string, LocalPhoto>;
  allSteps: readonly Step[];
  defaultMasterId: string | undefined;
  stepsOf(shipmentId: string): Step[];
  photosOf(shipmentId: string): LocalPhoto[];
}

/** What an act does to the outbox, in one step. */
export interface Plan<Own extends Change = Change> {
  /** Go to the back of the line, in this order: new changes, and entries that give up their place. */
  add?: ((Own & Partial<Entry>) | Entry)[];
  /** Keep their place. */
  put?: Entry[];
  remove?: Entry[];
}

export type Sequel = (view: View) => Omit<Plan, 'add'>;

export function found<Row>(row: Row | undefined): Row {
  if (!row) throw new ProblemError('not_found');
  return row;
}

export function entriesAbout(view: View, photoId: string): Entry[] {
  return view.entries.filter(entry => entry.photoId === photoId);
}

export function labelsOf(
  view: View,
  ids: readonly string[],
): Record<string, string> {
  const named = view.allSteps.flatMap(step => [
    { id: step.id, label: step.name },
    ...everyItemOf(step),
  ]);
  return Object.fromEntries(
    named
      .filter(({ id }) => ids.includes(id))
      .map(({ id, label }) => [id, label]),
  );
}
