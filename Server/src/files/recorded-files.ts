import { type AliasedExpression, expressionBuilder, sql } from 'kysely';

import type { Tables } from '../db/tables';

export interface RecordedFile {
  orgId: string;
  /** The record's. */
  id: string;
  kind: 'photo' | 'report';
  key: string;
  /** Null where no hash is kept. */
  sha256: string | null;
}

const eb = expressionBuilder<Tables>();
const kind = (name: RecordedFile['kind']) => sql.lit(name).as('kind');

const pdfsIn = (table: 'reportRuns' | 'linkPdfs') =>
  eb
    .selectFrom(table)
    .select([
      'orgId',
      'id',
      kind('report'),
      'pdfPath as key',
      sql<string | null>`null::text`.as('sha256'),
    ]);

/** Every file that a record names, as the table `file`. A new kind of stored file must be added here. */
export const recordedFiles: AliasedExpression<RecordedFile, 'file'> = pdfsIn(
  'reportRuns',
)
  .unionAll(pdfsIn('linkPdfs'))
  .unionAll(
    eb
      .selectFrom('photos')
      .select(['orgId', 'id', kind('photo'), 'storagePath as key', 'sha256']),
  )
  .as('file');
