import { zoneOf } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { currentOrganisation } from '../organisations/queries';
import { sites } from './directory';

/** The time zone of a shipment at this site, or at none. */
export async function zoneAt(
  db: OrgDatabase,
  siteId: string | null | undefined,
): Promise<string> {
  const [site] = siteId ? await sites.find(db, [siteId]) : [];
  return zoneOf({ site, organisation: await currentOrganisation(db) });
}
