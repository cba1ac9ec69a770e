import pg from 'pg';

import { apiClient } from '../api-client';
import { SetupError } from '../environment/setup-error';
import type { LocalSite } from '../local-site';
import { teamAt } from './accounts';
import { addDemoKey } from './api-key';
import { backdate } from './backdate';
import { importBookingList } from './booking-list';
import { addCustomersAndSites, openToCustomers } from './customers';
import { enrolTeam } from './enrol-team';
import { mailLinks } from './links';
import { drawLogo } from './logo';
import { recordMishaps } from './mishaps';
import { recordShipment } from './record-shipment';
import { generateReports } from './reports';
import { forgetLostReports, redrawLostPhotos } from './restore-media';
import { addCrew } from './shared-device';
import { DEMO_SHIPMENTS } from './shipments';

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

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
    await team.admin.call('setLogo', { image: new Blob([await drawLogo()]) });
    await addCustomersAndSites(team.admin.call);
    for (const shipment of DEMO_SHIPMENTS) await recordShipment(team, shipment);
    await recordMishaps(team, steps);
    await importBookingList(team.admin.call);
    await addCrew(site.url, team.admin.call);
    await addDemoKey(db, team.admin.call);
    await backdate(db);
  }
  await generateReports(team.admin.call, steps);
  await mailLinks(team.operator.call, apiClient(site.url));
  if (!isSeeded) await openToCustomers(site, team.admin);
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
      'If the next start fails too, drop that database or give DATABASE_URL a new name.',
    );
  } finally {
    await db.end();
  }
}
