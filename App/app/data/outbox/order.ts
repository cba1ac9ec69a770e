import type { Entry } from '../operation/entry';
import { operationOf, subjectsOf } from './operationOf';

/** The entries that were refused, and those that cannot go until a refused one does. */
export function findStuck(entries: readonly Entry[]): Set<string> {
  const stuck = new Set<string>();
  /** Shipments and photos that are not where later entries expect them. */
  const absent = new Set<string>();
  const unfinishedShipments = new Set<string>();

  for (const entry of entries) {
    const operation = operationOf(entry);
    const waits =
      stuck.size > 0 &&
      (subjectsOf(entry).some(id => absent.has(id)) ||
        (operation.waitsFor === 'everything' &&
          unfinishedShipments.has(entry.shipmentId)));
    if (!entry.refusal && !waits) continue;

    stuck.add(entry.id);
    if (operation.holdsNobodyUp) continue;
    for (const id of subjectsOf(entry)) unfinishedShipments.add(id);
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
