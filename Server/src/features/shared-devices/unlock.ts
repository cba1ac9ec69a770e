import { randomUUID } from 'node:crypto';

import {
  i18n,
  pinDelayMs,
  pinRefusal,
  pinWaitMs,
  ProblemError,
  refuseIf,
  type Worker,
} from '@stowshot/data';

import { NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import type { Settings } from '../../settings';
import { zoneAt } from '../directory/zones';
import { saveMember } from '../users/queries';
import { recordPinEvents } from './pin-history';
import { hashPin, pinMatches } from './pin-secrets';
import { findPinHolders, mayWork, type PinHolder, toWorker } from './roster';

/** For how long a change of PIN can be sent again. Meanwhile one request can try two PINs, so it is short. */
const REPEATABLE_MS = 15 * 60_000;

interface WorkerOnDevice {
  memberId: string;
  deviceId: string;
}

/** Counts a try as wrong before it is checked, or a burst would pass before its first failure was known. */
function countTry(db: OrgDatabase, pair: WorkerOnDevice): Promise<number> {
  return db.transaction().execute(async trx => {
    const { wrongTries, lastTryAt, now } = await trx
      .insertInto('deviceWorkers')
      .values(pair)
      // Changes nothing, but locks the row and returns it.
      .onConflict(conflict =>
        conflict.columns(['orgId', 'memberId', 'deviceId']).doUpdateSet(pair),
      )
      .returning(['wrongTries', 'lastTryAt', NOW.as('now')])
      .executeTakeFirstOrThrow();
    const lastWrongAt = Date.parse(lastTryAt);
    const waitMs = pinWaitMs({ wrongTries, lastWrongAt }, Date.parse(now));
    if (waitMs > 0) refuseIf(pinRefusal('pin_delayed', wrongTries, waitMs));
    await trx
      .updateTable('deviceWorkers')
      .set({ wrongTries: wrongTries + 1, lastTryAt: NOW })
      .where(eb => eb.and(pair))
      .execute();
    return wrongTries + 1;
  });
}

/** Undefined if the PIN has been reset or changed since `holder` was read. */
function choosePin(
  { db, user: device }: Context<'unlockDevice'>,
  holder: PinHolder,
  hash: string,
): Promise<PinHolder | undefined> {
  return db.transaction().execute(async trx => {
    // A reset also locks the member before the PIN.
    await trx
      .selectFrom('members')
      .select('id')
      .where('id', '=', holder.id)
      .forNoKeyUpdate()
      .execute();
    const chosen = await trx
      .updateTable('pins')
      .set({ hash, version: randomUUID(), setAt: NOW })
      .where(eb => eb.and({ memberId: holder.id, version: holder.version }))
      .returning(['hash', 'version', 'setAt'])
      .executeTakeFirst();
    if (!chosen) return undefined;
    await saveMember(trx, holder.id, { pinState: 'chosen' });
    await recordPinEvents(trx, [
      {
        memberId: holder.id,
        kind: holder.hash ? 'changed' : 'chosen',
        pinVersion: chosen.version,
        deviceName: device.displayName,
      },
    ]);
    return { ...holder, ...chosen };
  });
}

/** Whether this new PIN is already theirs, because only the reply to the change was lost. */
async function wasJustChosen(
  settings: Settings,
  holder: PinHolder,
  newPin: string | undefined,
): Promise<boolean> {
  if (!newPin || !holder.hash) return false;
  const isRecent = Date.now() - Date.parse(holder.setAt) < REPEATABLE_MS;
  return isRecent && pinMatches(settings, holder, newPin);
}

export async function unlock(
  context: Context<'unlockDevice'>,
  settings: Settings,
): Promise<Worker> {
  const { db, user: device, input } = context;
  const [holder] = await findPinHolders(db, [input.personId]);
  if (!holder || !mayWork(holder, await zoneAt(db, device.homeSiteId))) {
    throw new ProblemError('worker_left', {
      detail: i18n.t('You can no longer work on shared devices. Ask an admin.'),
    });
  }

  const pair = { memberId: holder.id, deviceId: device.id };
  const tries = await countTry(db, pair);
  const matches = await pinMatches(settings, holder, input.pin);
  if (!matches && !(await wasJustChosen(settings, holder, input.newPin)))
    refuseIf(pinRefusal('wrong_pin', tries, pinDelayMs(tries)));

  const after =
    matches && input.newPin
      ? await choosePin(context, holder, await hashPin(settings, input.newPin))
      : holder;
  if (!after) return unlock(context, settings);
  await db
    .updateTable('deviceWorkers')
    // Only a PIN that the worker has chosen lets the device send their work, since an admin knows the first one.
    .set({ wrongTries: 0, ...(after.hash && { hasUnlocked: true }) })
    .where(eb => eb.and(pair))
    .execute();
  return toWorker(after);
}
