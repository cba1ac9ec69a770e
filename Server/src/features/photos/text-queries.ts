import { type Photo, toPrintedKey } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';

/** Makes a photo findable by a text, in place of whatever the same reader saw before. */
export async function saveText(
  db: OrgDatabase,
  { id, takenAt }: Pick<Photo, 'id' | 'takenAt'>,
  readBy: OrgTables['photoTexts']['readBy'],
  text: string,
): Promise<void> {
  const read = { text, searchKey: toPrintedKey(text) };
  await db
    .insertInto('photoTexts')
    .values({ photoId: id, takenAt, readBy, ...read })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'photoId', 'readBy']).doUpdateSet(read),
    )
    .execute();
}

/** The server's reading comes first. */
export async function textsOf(
  db: OrgDatabase,
  photoId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('photoTexts')
    .select('text')
    .where('photoId', '=', photoId)
    .where('searchKey', '<>', '')
    .orderBy('readBy', 'desc')
    .execute();
  return rows.map(({ text }) => text);
}
