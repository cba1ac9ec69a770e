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

const BACKDATE_IMPORTED = `
  update shipments
  set created_at = now() - interval '30 hours', updated_at = now() - interval '30 hours', revision = revision + 1
  where imported_as is not null`;

// One transaction, so the history is never left unguarded.
const BACKDATE_HISTORY = `
  alter table history disable trigger append_only;
  with moved as (
    select history.id, case action
      when 'shipment_created' then created_at
      when 'shipment_imported' then created_at
      when 'shipment_submitted' then submitted_at
      when 'shipment_closed' then closed_at
      when 'numbers_filled' then lag(received_at) over (partition by shipments.id order by history.id)
      else received_at
    end as at
    from history join shipments on shipments.id = shipment_id left join photos on photos.id = photo_id
  )
  update history set at = moved.at from moved where moved.id = history.id and moved.at is not null;
  alter table history enable trigger append_only`;

/** The server stamps records with its own clock, and no route can change that. This moves them to the photos' days. */
export async function backdate(db: pg.Client): Promise<void> {
  for (const { id, begunAt } of DEMO_SHIPMENTS)
    await db.query(BACKDATE, [id, begunAt]);
  await db.query(BACKDATE_IMPORTED);
  await db.query(BACKDATE_HISTORY);
}
