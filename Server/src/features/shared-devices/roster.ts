import {
  hasRole,
  isPastLastDay,
  type Roster,
  type User,
  type Worker,
  zoneOf,
} from '@stowshot/data';

import { anyOf, NOW } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context } from '../../http/handler';
import { sites } from '../directory/directory';
import { currentOrganisation } from '../organisations/queries';
import { saveDevice } from './devices';

type Standing = Pick<User, 'active' | 'role' | 'lastDay'>;

export type PinHolder = Standing &
  Pick<User, 'id' | 'displayName' | 'homeSiteId' | 'language'> & {
    version: string;
    hash: string | null;
    setAt: string;
  };

/** A PIN gives an operator's rights, so a viewer's does not count. */
export function mayWork(member: Standing, timeZone: string): boolean {
  return (
    member.active &&
    hasRole(member, 'operator') &&
    !isPastLastDay(member, new Date().toISOString(), timeZone)
  );
}

/** By name, whether or not they may work. Without ids, all of them. */
export async function findPinHolders(
  db: OrgDatabase,
  ids?: readonly string[],
): Promise<PinHolder[]> {
  const all = db
    .selectFrom('members')
    .innerJoin('pins', 'pins.memberId', 'members.id')
    .select(['id', 'displayName', 'homeSiteId', 'active', 'role', 'lastDay'])
    .select(['language', 'version', 'hash', 'setAt']);
  const found = await (ids ? all.where('id', '=', anyOf(ids)) : all).execute();
  return found.sort((a, b) => a.displayName.localeCompare(b.displayName));
}

export function toWorker(holder: PinHolder): Worker {
  const { id, displayName, lastDay, homeSiteId, language } = holder;
  return {
    id,
    displayName,
    lastDay,
    homeSiteId,
    language,
    pinVersion: holder.version,
    mustChangePin: !holder.hash,
  };
}

export async function checkIn({
  db,
  user,
  input,
}: Context<'checkIn'>): Promise<Roster> {
  const device = await saveDevice(db, user.id, { ...input, lastHeardAt: NOW });
  const organisation = await currentOrganisation(db);
  const site = device.siteId ? await sites.require(db, device.siteId) : null;
  const timeZone = zoneOf({ site, organisation });
  const holders = await findPinHolders(db);
  return {
    device,
    organisationName: organisation.name,
    siteName: site?.name ?? null,
    timeZone,
    workers: holders.filter(each => mayWork(each, timeZone)).map(toWorker),
  };
}
