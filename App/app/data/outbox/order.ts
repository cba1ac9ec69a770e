import type { Entry } from '../operation/entry';
import { isShown, operationOf, subjectsOf } from './operationOf';

/** The entries that were refused or are held for an admin, and those that cannot go until one of these does. */
export function findStuck(
  entries: readonly Entry[],
  isHeld: (entry: Entry) => boolean,
): Set<string> {
  const stuck = new Set<string>();
  /** Shipments and photos that are not where later entries expect them. */
  const absent = new Set<string>();
  const unfinishedShipments = new Set<string>();
  const misledSubmits = new Set<string>();
  /** A refused change no longer shows, and only its owner can settle it, so a colleague may submit without it. */
  const forOwner = ({ owner }: Entry, id: string): string => owner.userId + id;

  for (const entry of entries) {
    const operation = operationOf(entry);
    const waits =
      stuck.size > 0 &&
      (subjectsOf(entry).some(id => absent.has(id)) ||
        misledSubmits.has(entry.id) ||
        (operation.waitsFor === 'everything' &&
          (unfinishedShipments.has(entry.shipmentId) ||
            unfinishedShipments.has(forOwner(entry, entry.shipmentId)))));
    const held = !entry.refusal && isHeld(entry);
    if (!entry.refusal && !held && !waits) continue;

    stuck.add(entry.id);
    if (operation.holdsNobodyUp) continue;
    for (const id of subjectsOf(entry))
      unfinishedShipments.add(isShown(entry) ? id : forOwner(entry, id));
    if (entry.refusal) entry.reliedOnBy?.forEach(id => misledSubmits.add(id));
    if (held && entry.photoId) absent.add(entry.photoId);
    if (operation.brings) absent.add(operation.brings(entry));
  }
  return stuck;
}

/** The entries with nothing ahead of them in their shipment. A failing photo holds up only what needs it. */
export function findFirstInLine(
  entries: readonly Entry[],
  stuck: ReadonlySet<string>,
  failingPhotoIds: readonly string[],
): Entry[] {
  const taken = new Set<string>();
  /** With their retakes, which wait for them. */
  const failing = new Set(failingPhotoIds);
  const lackingPhotos = new Set<string>();
  return entries.filter(entry => {
    if (stuck.has(entry.id)) return false;
    const { waitsFor, holdsNobodyUp } = operationOf(entry);
    const subjects = subjectsOf(entry);
    const isFirst =
      !subjects.some(id => taken.has(id)) &&
      !(waitsFor && lackingPhotos.has(entry.shipmentId));

    if (entry.photoId && subjects.some(id => failing.has(id))) {
      taken.add(entry.photoId);
      failing.add(entry.photoId);
      for (const id of subjects) lackingPhotos.add(id);
    } else if (!holdsNobodyUp) {
      for (const id of subjects) taken.add(id);
    }
    return isFirst;
  });
}

/** The entries that go first, with all that they must follow. That leaves out the photos which give way to them. */
export function findPressing(
  entries: readonly Entry[],
  stuck: ReadonlySet<string>,
): Entry[] {
  const pressing: Entry[] = [];
  const needed = new Set<string>();
  for (const entry of [...entries].reverse()) {
    const operation = operationOf(entry);
    if (stuck.has(entry.id)) continue;
    if (!operation.goesFirst && needed.size === 0) continue;
    const ties = operation.givesWayExcept?.(entry) ?? subjectsOf(entry);
    if (!operation.goesFirst && !ties.some(id => needed.has(id))) continue;
    pressing.push(entry);
    for (const id of [...subjectsOf(entry), ...ties]) needed.add(id);
  }
  return pressing.reverse();
}

/**
 * What to send next. `first` may go by the outbox's plain order, and `firstPressing` by the order among pressing
 * entries; either gives the same outcome. Other photos leave the connection to the pressing entries, unless all of
 * those wait for a retry.
 */
export function inOrderOfNeed(
  first: readonly Entry[],
  firstPressing: readonly Entry[],
  setBackIds: readonly string[],
): Entry[] {
  // Submit and mailed links wait for the photos that gave way too.
  const ahead = firstPressing.filter(entry => !operationOf(entry).waitsFor);
  const unyielding = first.filter(entry => !operationOf(entry).givesWayExcept);
  const isLinkFree = ahead.every(({ id }) => setBackIds.includes(id));
  return [...new Set([...unyielding, ...ahead, ...(isLinkFree ? first : [])])];
}
