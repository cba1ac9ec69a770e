import pg from 'pg';

import { SetupError } from '../environment/setup-error';
import type { LocalSite } from '../local-site';
import { teamAt } from './accounts';
import { enrolTeam } from './enrol-team';
import { recordShipment } from './record-shipment';
import { generateReports } from './reports';
import { forgetLostReports, redrawLostPhotos } from './restore-media';
import { DEMO_SHIPMENTS } from './shipments';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The server stamps records with its own clock. This moves those stamps to the days of the photos. */
const BACKDATE = `
  with received as (
    update photos set received_at = taken_at + '20 seconds', revision = revision + 1 where shipment_id = any($1)
  )
  update shipments set
    created_at = began - interval '5 minutes',
    submitted_at = case when status <> 'draft' then ended + '4 minutes' end,
    closed_at = case when status = 'closed' then ended + '1 day' end,
    updated_at = ended + case status when 'closed' then interval '1 day' else '4 minutes' end,
    revision = revision + 1
  from (select shipment_id, min(taken_at) as began, max(taken_at) as ended from photos group by 1) as work
  where id = shipment_id and id = any($1)`;

async function completeDemo(site: LocalSite, db: pg.Client): Promise<void> {
  // A row is written last, so that a start which was cut short is carried on by the next.
  await db.query('create table if not exists demo_seeded ()');
  const isSeeded = Boolean((await db.query('table demo_seeded')).rowCount);
  await redrawLostPhotos(db, site);
  const lostReports = await forgetLostReports(db, site);
  if (isSeeded && lostReports === 0) return;

  const team = await enrolTeam(site, teamAt(), TIME_ZONE);
  const { items: steps } = await team.admin.call('listSteps', {});
  if (!isSeeded) {
    console.log('Drawing the demo shipments. This happens once.');
    for (const shipment of DEMO_SHIPMENTS)
      await recordShipment(team, steps, shipment);
    await db.query(BACKDATE, [DEMO_SHIPMENTS.map(({ id }) => id)]);
  }
  await generateReports(team.admin.call, steps);
  await db.query('insert into demo_seeded default values');
}

/** Seeds the demo organisation through the API, once, and mends it if its files have gone. */
export async function prepareDemo(site: LocalSite): Promise<void> {
  const db = new pg.Client(site.databaseUrl);
  await db.connect();
  try {
    await completeDemo(site, db);
  } catch (error) {
    throw new SetupError(
      `The demo in the database ${db.database} could not be completed: ${String(error)}`,
      'To start afresh, drop that database or give DATABASE_URL a new name.',
    );
  } finally {
    await db.end();
  }
}
