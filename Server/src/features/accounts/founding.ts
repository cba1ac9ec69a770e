import {
  DEFAULT_QR_SPLIT_LENGTH,
  type Organisation,
  READY_MADE_MASTERS,
  type User,
} from '@stowshot/data';

import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import { createMaster } from '../masters/service';
import { admitMember } from '../users/queries';

/** A new organisation is ready for work: it has its admin and a master. */
export async function foundOrganisation(
  trx: Database,
  fields: Pick<Organisation, 'id' | 'name' | 'timeZone'>,
  founder: User,
): Promise<Organisation> {
  const organisation = await trx
    .insertInto('organisations')
    .values({ ...fields, qrSplitLength: DEFAULT_QR_SPLIT_LENGTH })
    .returningAll()
    .executeTakeFirstOrThrow();
  const db = scopeTo(trx, asServer(organisation.id));
  await admitMember(db, founder, { role: 'admin' });
  await createMaster(db, {
    name: READY_MADE_MASTERS.stuffing.name(),
    readyMade: 'stuffing',
  });
  return organisation;
}
