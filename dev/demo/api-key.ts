import { hash } from 'node:crypto';

import type pg from 'pg';

import type { Call } from '../api-client';

const DEMO_KEY = 'stowshot_demo';

/** Makes, once, an operator's key. The server only ever makes random ones, so the stored hash is then replaced. */
export async function addDemoKey(db: pg.Client, admin: Call): Promise<void> {
  const stored = hash('sha256', DEMO_KEY);
  const known = await db.query('select from api_keys where hash = $1', [
    stored,
  ]);
  if (known.rowCount) return;
  const { id } = await admin('createApiKey', {
    name: 'Demo warehouse system',
    role: 'operator',
  });
  await db.query(
    'update api_keys set hash = $1, last_four = $2 where id = $3',
    [stored, DEMO_KEY.slice(-4), id],
  );
}
