import { type Kysely, type Migration, sql } from 'kysely';

import { toPrintedKey, toSearchKey } from '@stowshot/data';

const ROWS_AT_ONCE = 1000;

/** Rewrites a column of keys, which have spaces between them. Only the rows that change are written. */
async function rewrite(
  db: Kysely<unknown>,
  table: string,
  column: string,
  toKey: (text: string) => string,
): Promise<void> {
  await sql`
    declare old_keys no scroll cursor for
    select ctid as place, ${sql.ref(column)} as old from ${sql.table(table)}
    where ${sql.ref(column)} collate "C" ~ '[^A-Z0-9 ]'`.execute(db);
  const next = sql<{
    place: string;
    old: string;
  }>`fetch ${sql.lit(ROWS_AT_ONCE)} from old_keys`;

  for (;;) {
    const { rows } = await next.execute(db);
    if (rows.length === 0) break;
    const changed = rows
      .map(row => ({ ...row, keys: row.old.split(' ').map(toKey).join(' ') }))
      .filter(({ old, keys }) => keys !== old);
    const places = sql`${changed.map(row => row.place)}::tid[]`;
    // The last condition keeps PostgreSQL from reading the whole table for each batch.
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = keys
      from unnest(${places}, ${changed.map(row => row.keys)}::text[]) as changed (place, keys)
      where ctid = place and ctid = any(${places})`.execute(db);
  }
  await sql`close old_keys`.execute(db);
}

/** Takes accents and punctuation out of the stored search keys. It starts from the old keys, since a deleted shipment has left no more. */
export const plainSearchKeys: Migration = {
  async up(db: Kysely<unknown>) {
    // The lock keeps each row in its place. No device holds these keys, so the change feed need not hear of them.
    await sql`
      lock shipments, photo_tags, photo_texts, history in share row exclusive mode;
      alter table shipments disable trigger note_change;
      alter table history disable trigger append_only`.execute(db);
    await rewrite(db, 'shipments', 'search_text', toSearchKey);
    await rewrite(db, 'history', 'search_text', toSearchKey);
    await rewrite(db, 'photo_tags', 'search_key', toSearchKey);
    await rewrite(db, 'photo_texts', 'search_key', toPrintedKey);
    await sql`
      alter table shipments enable trigger note_change;
      alter table history enable trigger append_only`.execute(db);
  },
};
