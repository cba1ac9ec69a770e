import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import { LIMITS, type ParsedInput, type Reply } from '@stowshot/data';

import { NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';

type Counts = Reply<'countShipments'>;

const eb = expressionBuilder<OrgTables, 'shipments'>();
const isDraft = eb('status', '=', 'draft');

/** What each chip of the list counts, and lets through. */
export const CONDITIONS: Record<keyof Counts, Expression<SqlBool>> = {
  draft: isDraft,
  submitted: eb('status', '=', 'submitted'),
  closed: eb('status', '=', 'closed'),
  late: isDraft.and('dueAt', '<', NOW),
  notStarted: isDraft.and('photoCount', '=', 0),
  started: isDraft.and('photoCount', '>', 0),
  flagged: eb('flagged', '=', true),
};

export function countShipments(
  db: OrgDatabase,
  { flagged, ...filing }: ParsedInput<'countShipments'>,
): Promise<Counts> {
  const filed = db
    .selectFrom('shipments')
    .select(eb.lit(1).as('one'))
    .where(eb.and(filing))
    .$if(!!flagged, query => query.where(CONDITIONS.flagged))
    .limit(LIMITS.counted);
  const counts = Object.entries(CONDITIONS).map(([name, condition]) =>
    db
      .selectFrom(filed.where(condition).as('counted'))
      .select(eb.cast(eb.fn.countAll(), 'integer').as('count'))
      .as(name),
  );
  return db.selectNoFrom(counts).$castTo<Counts>().executeTakeFirstOrThrow();
}
