import {
  everyItemOf,
  hasRole,
  ProblemError,
  type Step,
  type User,
} from '@stowshot/data';

import type { Change, Entry } from './entry';
import type { LocalPhoto, LocalShipment } from './localRecords';

/** What the device knows at the moment that a person acts. */
export interface View {
  user: User;
  /** Oldest first: the person's own and, on a shared device, their colleagues'. */
  entries: readonly Entry[];
  /** The ids of those that were refused, or wait for one that was. */
  stuck: ReadonlySet<string>;
  /** The ids of those that were already waiting when the app started. */
  restored: ReadonlySet<string>;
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

export function isOwn(entry: Entry, { user }: View): boolean {
  return entry.owner.userId === user.id;
}

/**
 * Refuses to change a colleague's unsent entry, unless an admin does it. The server cannot check this, since it never
 * sees such a change.
 */
export function requireSayOver(entry: Entry | undefined, view: View): void {
  if (entry && !isOwn(entry, view) && !hasRole(view.user, 'admin'))
    throw new ProblemError('forbidden');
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
