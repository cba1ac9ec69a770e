import type pg from 'pg';

import { DEMO_SHIPMENTS } from './shipments';

const BACKDATE = `
  with
    uploads as (
      update photos set received_at = taken_at + '20 seconds', revision = revision + 1
      where shipment_id = $1 returning taken_at
    ),
    work as (select coalesce(min(taken_at), $2) as began, coalesce(max(taken_at), $2) as ended from uploads)
  update shipments set
    created_at = began - interval '5 minutes',
    submitted_at = case when status <> 'draft' then ended + '4 minutes' end,
    closed_at = case when status = 'closed' then ended + '1 day' end,
    updated_at = ended + case status when 'closed' then interval '1 day' else '4 minutes' end,
    revision = revision + 1
  from work where id = $1`;

/** The server stamps records with its own clock, and no route can change that. This moves them to the photos' days. */
export async function backdate(db: pg.Client): Promise<void> {
  for (const { id, begunAt } of DEMO_SHIPMENTS)
    await db.query(BACKDATE, [id, begunAt]);
}
