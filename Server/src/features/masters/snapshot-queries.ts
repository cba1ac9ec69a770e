import type { Step, StepSnapshot } from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { fingerprint } from '../../utils/fingerprint';

export function requireSnapshot(
  db: OrgDatabase,
  id: string,
): Promise<StepSnapshot> {
  return db
    .selectFrom('stepSnapshots')
    .select(['id', 'steps'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** Returns the snapshot's id. Shipments submitted under the same steps share one. */
export async function takeSnapshot(
  db: OrgDatabase,
  steps: readonly Step[],
): Promise<string> {
  const hash = fingerprint(steps);
  await db
    .insertInto('stepSnapshots')
    .values({ hash, steps: JSON.stringify(steps) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { id } = await db
    .selectFrom('stepSnapshots')
    .select('id')
    .where('hash', '=', hash)
    .executeTakeFirstOrThrow();
  return id;
}
