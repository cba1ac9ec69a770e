import { type RawBuilder, sql } from 'kysely';

import {
  type Keeping,
  type KeepingChoice,
  keepingSchedule,
  ownField,
  ProblemError,
  valueChange,
} from '@stowshot/data';

import { NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import { lockOrganisation } from '../organisations/queries';
import { requireMember } from '../users/queries';
import { erase } from './erase';

const EXPIRED_AT_ONCE = 50;

interface Place {
  closedAt: string;
  id: string;
}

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

/** Erases the first shipment after `place` that is past its time, unless a hold forbids that, and gives its place. */
async function expireNext(
  db: OrgDatabase,
  place: Place | undefined,
): Promise<Place | undefined> {
  // Servers take turns here, and so does an admin who lengthens the time.
  const { id: orgId } = await lockOrganisation(db);
  const { choices, now } = await readChoices(db);
  const { inForce } = keepingSchedule(choices, now);
  const choice = choices.findLast(({ years }) => years === inForce);
  if (inForce === null || !choice) return undefined;

  const due = selectPast(db, inForce, now)
    .select(['closedAt', 'id'])
    .$narrowType<Place>()
    .where('hold', 'is', null)
    .orderBy('closedAt')
    .orderBy('id')
    .limit(1);
  const next = await (
    place
      ? due.where(
          sql<boolean>`(closed_at, id) > (${place.closedAt}, ${place.id})`,
        )
      : due
  ).executeTakeFirst();
  if (!next) return undefined;

  const user = { ...(await requireMember(db, choice.chosenBy)), orgId };
  await erase({ db, user }, next.id, {
    action: 'shipment_expired',
    changes: valueChange(ownField('keepYears'), null, String(inForce)),
  }).catch((error: unknown) => {
    // That refusal comes before anything is changed.
    if (!(error instanceof ProblemError && error.problem.code === 'on_hold'))
      throw error;
  });
  return next;
}

/** Gives the place from which the next batch goes on, or undefined after the last. Each shipment has its own transaction. */
export async function expireBatch(
  db: OrgDatabase,
  after: Place | undefined,
): Promise<Place | undefined> {
  let place = after;
  for (let done = 0; done < EXPIRED_AT_ONCE; done++) {
    const from = place;
    place = await db.transaction().execute(trx => expireNext(trx, from));
    if (!place) break;
  }
  return place;
}
