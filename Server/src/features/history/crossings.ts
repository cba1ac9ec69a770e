// Refuses a change that has crossed somebody else's, and finds out from the history whose that was.
import {
  type Conflict,
  type Crossing,
  crossingRefusal,
  type HistoryAction,
  type HistoryEntry,
  type Photo,
  refuseIf,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { ARRIVALS, entriesAbout, shipmentsLeftBy } from './queries';

type PhotoInShipment = Pick<Photo, 'id' | 'shipmentId'>;

/** The actions that change a field without always listing it. A mark without a note has no value to list. */
const CHANGED_BY: Partial<Record<string, HistoryAction[]>> = {
  damage: ['damage_marked', 'damage_cleared'],
  stepId: ['photo_moved'],
};

/** Where a value that nobody has changed comes from. */
const GIVEN_BY: typeof CHANGED_BY = {
  masterId: ['shipment_created', 'shipment_imported'],
  shipmentId: ARRIVALS,
  stepId: ARRIVALS,
};

function lastToSet(
  field: string,
  entries: readonly HistoryEntry[],
): string | null {
  const isAmong = (actions: typeof CHANGED_BY, entry: HistoryEntry): boolean =>
    !!actions[field]?.some(action => action === entry.action);
  // A move also lists the values that merely went along.
  const lists = ({ action, changes }: HistoryEntry): boolean =>
    changes.some(
      each =>
        each.field === field &&
        (each.from !== each.to || action === 'tags_changed'),
    ) &&
    action !== 'photo_moved_out' &&
    (action !== 'photo_moved_in' || field === 'stepId');
  const entry =
    entries.find(each => lists(each) || isAmong(CHANGED_BY, each)) ??
    entries.find(each => isAmong(GIVEN_BY, each));
  return entry?.byName ?? null;
}

function blame(
  crossed: readonly Crossing[],
  entries: readonly HistoryEntry[],
): Conflict[] {
  return crossed.map(each => ({
    ...each,
    byName: lastToSet(each.field, entries),
  }));
}

/** Newest first, back through the shipments that it has left and the photos that it has replaced. */
async function lifeOf(
  context: MemberContext,
  { id, shipmentId }: PhotoInShipment,
): Promise<HistoryEntry[]> {
  const left = await shipmentsLeftBy(context.db, id);
  const entries = await entriesAbout(context, [shipmentId, ...left], id);
  const retake = entries.find(entry => entry.replaced);
  if (!retake?.replaced) return entries;
  const old = { id: retake.replaced.id, shipmentId: retake.shipmentId };
  return [...entries, ...(await lifeOf(context, old))];
}

/** Adds who last set each of these values. */
export async function blameInShipment(
  context: MemberContext,
  shipmentId: string,
  values: readonly Crossing[],
): Promise<Conflict[]> {
  if (values.length === 0) return [];
  return blame(values, await entriesAbout(context, [shipmentId], null));
}

export async function refuseCrossedShipment(
  context: MemberContext,
  shipmentId: string,
  crossed: readonly Crossing[],
): Promise<void> {
  refuseIf(
    crossingRefusal(await blameInShipment(context, shipmentId, crossed)),
  );
}

export async function refuseCrossedPhoto(
  context: MemberContext,
  photo: PhotoInShipment,
  crossed: readonly Crossing[],
): Promise<void> {
  if (crossed.length > 0)
    refuseIf(crossingRefusal(blame(crossed, await lifeOf(context, photo))));
}
