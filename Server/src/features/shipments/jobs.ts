import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { everyItemOf, hasLimits } from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { JobHandlers } from '../../jobs/jobs';
import { findSteps } from '../masters/step-queries';
import { lockShipments, saveShipment } from './queries';
import { judgeTags } from './tag-mismatches';

/** The drafts whose mismatches can depend on this step's tags. */
async function draftsJudgedBy(
  db: OrgDatabase,
  stepId: string,
): Promise<{ id: string }[]> {
  const items = (await findSteps(db, [stepId])).flatMap(everyItemOf);
  const ids = items.map(({ id }) => id);
  return db
    .selectFrom('shipments')
    .select('id')
    .where('status', '=', 'draft')
    .where(
      sql<boolean>`jsonb_path_query_array(coverage, '$.*[*]') ?| ${ids}::text[]`,
    )
    .$if(!items.some(hasLimits), query =>
      query.where(
        sql<boolean>`cardinality(expected) + cardinality(tag_mismatches) > 0`,
      ),
    )
    .execute();
}

export function shipmentJobs(db: Database): JobHandlers<'judgeDrafts'> {
  return {
    async judgeDrafts({ orgId, stepId }) {
      const orgDb = scopeTo(db, asServer(orgId));
      for (const { id } of await draftsJudgedBy(orgDb, stepId))
        await orgDb.transaction().execute(async trx => {
          const [shipment] = await lockShipments(trx, [id]);
          if (shipment?.status !== 'draft') return;
          const judged = await judgeTags(trx, shipment);
          // Saving moves a shipment to the top of every list.
          if (!isDeepStrictEqual(judged, shipment.tagMismatches))
            await saveShipment(trx, shipment, {});
        });
    },
  };
}
