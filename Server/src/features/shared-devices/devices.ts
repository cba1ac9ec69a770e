import { randomBytes, randomUUID } from 'node:crypto';

import type { UpdateObject } from 'kysely';

import {
  type DeviceCode,
  ENROLMENT_MINUTES,
  enrolmentUrl,
  i18n,
  type ParsedInput,
  ProblemError,
  type Session,
  type SharedDevice,
  sharedDeviceSchema,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import { notFound, NOW, secondsFromNow } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { OrgTables } from '../../db/tables';
import type { Settings } from '../../settings';
import { fingerprint } from '../../utils/fingerprint';
import { drawQrCode } from '../../utils/qr-code';
import { DAY, MINUTE } from '../../utils/seconds';
import { insertSession, issueTokensOf } from '../accounts/sessions';
import type { Tokens } from '../accounts/tokens';

const COLUMNS = sharedDeviceSchema.keyof().options;
const LISTED_AFTER_END = 30 * DAY;
const codeExpiresAt = secondsFromNow(ENROLMENT_MINUTES * MINUTE);

export function listDevices(db: OrgDatabase): Promise<SharedDevice[]> {
  return db
    .selectFrom('devices')
    .select(COLUMNS)
    .where(eb =>
      eb.or([
        eb('status', '=', 'enrolled'),
        eb('status', '=', 'waiting').and('codeExpiresAt', '>', NOW),
        eb('sessionId', 'is not', null).and(
          'endedAt',
          '>',
          secondsFromNow(-LISTED_AFTER_END),
        ),
      ]),
    )
    .orderBy('createdAt', 'desc')
    .execute();
}

export function saveDevice(
  db: OrgDatabase,
  id: string,
  changes: UpdateObject<OrgTables, 'devices'>,
): Promise<SharedDevice> {
  return (
    db
      .updateTable('devices')
      // The id is set too, since `changes` may be empty and an update needs at least one column.
      .set({ ...changes, id })
      .where('id', '=', id)
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(notFound)
  );
}

/** The database ends its session. */
export function revokeDevice(
  db: OrgDatabase,
  id: string,
): Promise<SharedDevice> {
  return saveDevice(db, id, {
    status: 'revoked',
    endedAt: eb => eb.fn.coalesce('endedAt', NOW),
  });
}

/** Only a hash of the code is stored, so a repeat gets a new code, which voids the one before. */
export async function createDevice(
  db: OrgDatabase,
  { PUBLIC_URL }: Settings,
  { id = randomUUID(), name, siteId = null }: ParsedInput<'createDevice'>,
): Promise<DeviceCode> {
  const code = randomBytes(16).toString('hex');
  const url = enrolmentUrl({ serverUrl: PUBLIC_URL, code });
  const qr = await drawQrCode(url);
  const fields = { name, siteId, codeHash: fingerprint(code), codeExpiresAt };
  const { expiresAt, ...device } = await db
    .insertInto('devices')
    .values({ id, ...fields })
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet(fields)
        .where('devices.status', '=', 'waiting'),
    )
    .returning([...COLUMNS, 'codeExpiresAt as expiresAt'])
    .executeTakeFirstOrThrow(
      () =>
        new ProblemError('id_taken', {
          detail: i18n.t('This device has already been enrolled or revoked'),
        }),
    );
  return { device, url, expiresAt, qr };
}

export async function enrolDevice(
  trx: Database,
  tokens: Tokens,
  input: ParsedInput<'enrolDevice'>,
): Promise<Session> {
  const code = input.code.toLowerCase();
  const usedHash = fingerprint([code, input.attemptId]);
  const device = await trx
    .selectFrom('devices')
    .select(['codeHash', 'sessionId'])
    .where('codeHash', 'in', [fingerprint(code), usedHash])
    .where('codeExpiresAt', '>', NOW)
    .where('endedAt', 'is', null)
    .forUpdate()
    .executeTakeFirstOrThrow(
      () =>
        new ProblemError('invalid_code', {
          detail: i18n.t(
            'This code has expired or has already been used. Ask an admin for a new one.',
          ),
        }),
    );
  if (device.sessionId) return issueTokensOf(trx, tokens, device.sessionId);

  const sessionId = await insertSession(trx, null);
  await trx
    .updateTable('devices')
    .set({
      status: 'enrolled',
      sessionId,
      codeHash: usedHash,
      codeExpiresAt,
      lastHeardAt: NOW,
    })
    .where('codeHash', '=', device.codeHash)
    .execute();
  return issueTokensOf(trx, tokens, sessionId);
}
