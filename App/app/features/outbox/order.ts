import { type Entry, photoIdOf, subjectsOf } from './entry';

/** Nothing waits for a mail, or a mail server that is down would hold photos back. */
function holdsOthersUp({ kind }: Entry): boolean {
  return kind !== 'mailLink';
}

/** The entries that were refused, and those that cannot go until a refused one does. */
export function findStuck(entries: readonly Entry[]): Set<string> {
  const stuck = new Set<string>();
  /** Shipments and photos that are not where later entries expect them. */
  const absent = new Set<string>();
  const unfinishedShipments = new Set<string>();

  for (const entry of entries) {
    const waits =
      stuck.size > 0 &&
      (subjectsOf(entry).some(id => absent.has(id)) ||
        (entry.kind === 'submitShipment' &&
          unfinishedShipments.has(entry.shipmentId)));
    if (!entry.refusal && !waits) continue;

    stuck.add(entry.id);
    if (!holdsOthersUp(entry)) continue;
    for (const id of subjectsOf(entry)) unfinishedShipments.add(id);
    if (entry.kind === 'createShipment') absent.add(entry.shipmentId);
    if (entry.kind === 'addPhoto' || entry.kind === 'movePhoto')
      absent.add(entry.photoId);
  }
  return stuck;
}

function needsEveryPhoto({ kind }: Entry): boolean {
  return kind === 'submitShipment' || kind === 'mailLink';
}

/** The entries with nothing ahead of them in their shipment. A failing photo holds up only what needs it. */
export function findFirstInLine(
  entries: readonly Entry[],
  stuck: ReadonlySet<string>,
  failingPhotoIds: readonly string[],
): Entry[] {
  const taken = new Set<string>();
  const lackingPhotos = new Set<string>();
  return entries.filter(entry => {
    if (stuck.has(entry.id)) return false;
    const subjects = subjectsOf(entry);
    const isFirst =
      !subjects.some(id => taken.has(id)) &&
      !(needsEveryPhoto(entry) && lackingPhotos.has(entry.shipmentId));

    const photoId = photoIdOf(entry);
    if (photoId && failingPhotoIds.includes(photoId)) {
      taken.add(photoId);
      for (const id of subjects) lackingPhotos.add(id);
    } else if (holdsOthersUp(entry)) {
      for (const id of subjects) taken.add(id);
    }
    return isFirst;
  });
}
