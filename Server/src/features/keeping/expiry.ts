import { type RawBuilder, sql } from 'kysely';

import {
  type Keeping,
  type KeepingChoice,
  keepingSchedule,
  ownField,
  valueChange,
} from '@stowshot/data';

import { NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { lockOrganisation } from '../organisations/queries';
import { requireMember } from '../users/queries';
import { eraseTraces } from './erase';
import { findOwnTraces } from './traces';

const EXPIRED_AT_ONCE = 50;

/** Oldest first, with the time by the database's clock, which all servers share. */
async function readChoices(
  db: OrgDatabase,
): Promise<{ choices: (KeepingChoice & { chosenBy: string })[]; now: string }> {
  const choices = await db
    .selectFrom('keepingChoices')
    .select(['years', 'chosenAt', 'chosenBy'])
    .orderBy('id')
    .execute();
  const { now } = await db
    .selectNoFrom(NOW.as('now'))
    .executeTakeFirstOrThrow();
  return { choices, now };
}

function selectPast(db: OrgDatabase, years: number, at: string) {
  const limit: RawBuilder<string> = sql`${at}::timestamptz - make_interval(years => ${years})`;
  return db
    .selectFrom('shipments')
    .where('status', '=', sql.lit('closed'))
    .where('closedAt', '<=', limit);
}

/** What the saved choices lead to, or what they would if `years` were saved now. */
export async function readKeeping(
  db: OrgDatabase,
  years: number | undefined,
): Promise<Keeping> {
  const { choices, now } = await readChoices(db);
  const schedule = keepingSchedule(
    years ? [...choices, { years, chosenAt: now }] : choices,
    now,
  );
  const last = schedule.coming.at(-1) ?? { years: schedule.inForce, from: now };
  async function count(isHeld: boolean): Promise<number> {
    if (last.years === null) return 0;
    const { total } = await selectPast(db, last.years, last.from)
      .select(sql<number>`count(*)::integer`.as('total'))
      .where('hold', isHeld ? 'is not' : 'is', null)
      .executeTakeFirstOrThrow();
    return total;
  }
  return {
    ...schedule,
    dueCount: await count(false),
    heldCount: await count(true),
  };
}

/** Erases the shipment that has been past its time for longest. False if there is none. */
async function expireNext(db: OrgDatabase): Promise<boolean> {
  // Servers take turns here, and so does an admin who lengthens the time.
  const { id: orgId } = await lockOrganisation(db);
  const { choices, now } = await readChoices(db);
  const { inForce } = keepingSchedule(choices, now);
  const choice = choices.findLast(({ years }) => years === inForce);
  if (inForce === null || !choice) return false;

  const next = await selectPast(db, inForce, now)
    .select(['id', 'reference'])
    .where('hold', 'is', null)
    .orderBy('closedAt')
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  if (!next) return false;

  const user = { ...(await requireMember(db, choice.chosenBy)), orgId };
  // Only its own: a shipment that it exchanged photos with keeps its history and reports for its own time.
  const traces = await findOwnTraces(db, next.id);
  await eraseTraces(
    { db, user },
    { ...traces, orgId, neighbours: [] },
    {
      action: 'shipment_expired',
      subject: next.reference,
      changes: valueChange(ownField('keepYears'), null, String(inForce)),
    },
  );
  return true;
}

/** Each shipment has its own transaction. True if more may be due. */
export async function expireBatch(db: OrgDatabase): Promise<boolean> {
  for (let done = 0; done < EXPIRED_AT_ONCE; done++)
    if (!(await db.transaction().execute(expireNext))) return false;
  return true;
}
