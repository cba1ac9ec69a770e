import {
  type HistoryEntry,
  indexItems,
  nameInHistory,
  stepsOfShipment,
  type TagItem,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { listHistory } from '../history/queries';
import { findMembers } from '../users/queries';
import { fileByStep, type FiledPhoto } from './paths';
import { readEvidence } from './queries';

export interface ExportContent {
  reference: string;
  photos: FiledPhoto[];
  items: ReadonlyMap<string, TagItem>;
  takerNames: ReadonlyMap<string, string>;
  lastEntry: HistoryEntry | undefined;
}

/** All that an export says, as of one moment, whatever operators do meanwhile. */
export function readContent(
  { db, user }: MemberContext,
  id: string,
): Promise<ExportContent> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async trx => {
      const evidence = await readEvidence(trx, id);
      const { shipment, photos, allSteps } = evidence;
      const steps = stepsOfShipment({
        ...evidence,
        masterId: shipment.masterId,
      });
      const takers = await findMembers(
        trx,
        photos.map(photo => photo.takenBy),
      );
      const newest = await listHistory({ db: trx, user }, { id, limit: 1 });
      return {
        reference: shipment.reference,
        photos: fileByStep(photos, steps),
        items: indexItems([...allSteps, ...steps]),
        takerNames: new Map(
          takers.map(taker => [taker.id, nameInHistory(taker, user)]),
        ),
        lastEntry: newest.items[0],
      };
    });
}
