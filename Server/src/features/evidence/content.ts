import {
  everyItemOf,
  type HistoryEntry,
  type Mismatch,
  mismatchesOf,
  nameInHistory,
  type Step,
  stepsOfShipment,
  type TagItem,
  titledLabel,
} from '@stowshot/data';

import { atOneMoment } from '../../db/one-moment';
import { maySeeThePast } from '../../db/principal';
import { type Scoped, widened } from '../../db/scope';
import type { MemberContext } from '../../http/handler';
import { zoneAt } from '../directory/zones';
import { listHistory, turnsOfArrival } from '../history/queries';
import { findMembers } from '../users/queries';
import { fileByStep, type FiledPhoto } from './paths';
import { readEvidence } from './queries';

export interface ExportContent {
  reference: string;
  timeZone: string;
  mismatches: Mismatch[];
  photos: FiledPhoto[];
  /** The same photos, in the order in which they joined the shipment. */
  byArrival: FiledPhoto[];
  items: ReadonlyMap<string, TagItem & { fullLabel: string }>;
  takerNames: ReadonlyMap<string, string>;
  lastEntry: HistoryEntry | undefined;
}

/** Where steps repeat, the later wins. */
function itemsOf(steps: readonly Step[]): ExportContent['items'] {
  return new Map(
    steps.flatMap(step =>
      everyItemOf(step).map(item => [
        item.id,
        { ...item, fullLabel: titledLabel(step, item) },
      ]),
    ),
  );
}

/** All that an export says, as of one moment, whatever operators do meanwhile. */
export function readContent(
  { db, user, principal }: MemberContext & Scoped,
  id: string,
): Promise<ExportContent> {
  return atOneMoment(db, async trx => {
    const evidence = await readEvidence(trx, id);
    const { shipment, photos, allSteps, frozenSteps = [] } = evidence;
    const steps = stepsOfShipment({
      ...evidence,
      masterId: shipment.masterId,
    });
    const takers = await findMembers(
      trx,
      photos.map(photo => photo.takenBy),
    );
    const newest = maySeeThePast(principal)
      ? await listHistory({ db: trx, user }, { id, limit: 1 })
      : undefined;
    const filed = fileByStep(photos, steps);
    // A report's fingerprint is checked against this order, so it is the same for every reader.
    const turns = await turnsOfArrival(widened({ db: trx, principal }), id);
    const turnOf = (photo: FiledPhoto): number => turns.get(photo.id) ?? 0;
    return {
      reference: shipment.reference,
      timeZone: await zoneAt(trx, shipment.siteId),
      mismatches: mismatchesOf(shipment),
      photos: filed,
      byArrival: filed.toSorted((a, b) => turnOf(a) - turnOf(b)),
      items: itemsOf([...allSteps, ...frozenSteps]),
      takerNames: new Map(
        takers.map(taker => [taker.id, nameInHistory(taker, user)]),
      ),
      lastEntry: newest?.items[0],
    };
  });
}
