import { sql } from 'kysely';

import { ERASURE_ACTIONS } from '@stowshot/data';

import type { Database } from '../db/database';
import type { FileStore } from '../files/file-store';

interface Inventory {
  tickOff(keys: string[]): Promise<void>;
  /** The keys not ticked off, except those that clear themselves: new files, whose record may be on its way, and an erasure's. */
  rest(): AsyncIterable<string>;
}

const KEYS_AT_ONCE = 1000;

/** Lists the store into a temporary table, because millions of keys would not fit in memory. */
export async function takeInventory(
  db: Database,
  files: FileStore,
  onProgress: (listed: number) => void,
): Promise<Inventory> {
  await sql`create temporary table inventory (key text collate "C" primary key)`.execute(
    db,
  );
  const batch: string[] = [];
  const flush = (): Promise<unknown> =>
    sql`insert into inventory select unnest(${batch.splice(0)}::text[]) on conflict do nothing`.execute(
      db,
    );

  let listed = 0;
  for await (const key of files.list()) {
    batch.push(key);
    if (batch.length === KEYS_AT_ONCE) await flush();
    onProgress(++listed);
  }
  await flush();

  return {
    async tickOff(keys) {
      await sql`delete from inventory where key = any(${keys})`.execute(db);
    },

    async *rest() {
      await sql`delete from inventory where key in (select key from new_files)`.execute(
        db,
      );
      // As in the purge, a key without its ending stands for a photo's copies too. No character in a key sorts after "~".
      await sql`
        delete from inventory
        using former_files former, regexp_replace(former.key, '[a-z]+$', '') start
        where inventory.key >= start and inventory.key < start || '~'
          and exists (
            select from history
            where (history.org_id, history.shipment_id) = (former.org_id, former.shipment_id)
              and history.action = any(${[...ERASURE_ACTIONS]})
          )
      `.execute(db);
      let after: string | undefined = '';
      while (after !== undefined) {
        const { rows }: { rows: { key: string }[] } = await sql<{
          key: string;
        }>`
          select key from inventory where key > ${after} order by key limit ${KEYS_AT_ONCE}
        `.execute(db);
        yield* rows.map(({ key }) => key);
        after = rows.at(-1)?.key;
      }
    },
  };
}
