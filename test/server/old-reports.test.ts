import { expect, onTestFinished, test } from 'vitest';

import { createLogger } from '@stowshot/server';

import { createDatabase, openPool } from '../../Server/src/db/database';
import { migrate } from '../../Server/src/db/migrate';
import { asServer } from '../../Server/src/db/principal';
import { scopeTo } from '../../Server/src/db/scope';
import { describeReport } from '../../Server/src/features/links/pdf';
import { listLinks } from '../../Server/src/features/links/queries';
import { versionOldReports } from '../../Server/src/features/reports/old-reports';
import { listShownReports } from '../../Server/src/features/reports/shown';
import { createTestDatabase } from '../support/database';
import { bytesIn } from '../upgrade/fixtures';

/** Upgrades the first release's database, in which this was done after its one report was made. */
async function upgradeAfter(statement: string) {
  const database = await createTestDatabase();
  const pool = openPool(database.url, 2, createLogger('silent'));
  const db = createDatabase(pool);
  onTestFinished(() => db.destroy().then(database.drop));
  const loader = await pool.connect();
  await loader.query(String(bytesIn('format-1', 'database.sql')));
  loader.release(true);
  // The dump's transaction ids are another cluster's.
  await pool.query(`update changes set xid = '0'`);
  await pool.query(statement);
  await migrate(db);
  await versionOldReports(db);

  const { id } = await db
    .selectFrom('organisations')
    .select('id')
    .executeTakeFirst();
  const scoped = scopeTo(db, asServer(id));
  async function look() {
    const [{ outdated, shipmentId }] = (
      await listShownReports(
        { db: scoped, principal: asServer(id) },
        { limit: 1 },
      )
    ).items;
    const [link] = (await listLinks(scoped, { shipmentId, limit: 1 })).items;
    return { outdated, link, offer: await describeReport(scoped, link) };
  }
  return { pool, look };
}

test.each([
  `update shipments set booking_no = 'BK123456', updated_at = updated_at + '1 hour'`,
  `update members set active = false where role = 'operator'`,
  `update organisations set name = 'Renamed'`,
  `update report_templates set header = 'Reworded'`,
])(
  'an old report is out of date, and leaves its link, after: %s',
  async statement => {
    const { look } = await upgradeAfter(statement);
    expect(await look()).toMatchObject({
      outdated: true,
      link: { template: { name: 'Claim' }, awaitsTemplate: false },
      offer: { ready: false },
    });
  },
);

test('one that has outlived its template stays on its link for as long as it is true', async () => {
  const { pool, look } = await upgradeAfter(
    `delete from report_templates; update steps set name = 'Renamed'; update links set email = 'a@old.test'`,
  );
  expect(await look()).toMatchObject({
    outdated: false,
    link: { awaitsTemplate: true, mailStatus: null },
    offer: { ready: true, pageCount: 1 },
  });
  await pool.query(`update organisations set time_zone = 'Asia/Seoul'`);
  expect(await look()).toMatchObject({ outdated: true, offer: null });
});
