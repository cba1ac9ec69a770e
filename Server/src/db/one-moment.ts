import type { OrgDatabase } from './scope';

/** Reads the database as of one moment, whatever operators do meanwhile. */
export function atOneMoment<Result>(
  db: OrgDatabase,
  read: (trx: OrgDatabase) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
