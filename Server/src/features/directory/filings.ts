import type { SharedShipment, Shipment } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { customers, sites } from './directory';

type Filed = Pick<Shipment, 'customerId' | 'siteId'>;

/** Whose a shipment is and where it is worked, as far as a report or a link's page tells. */
export type PrintedFiling = Pick<SharedShipment, 'customer' | 'site'>;

/** Gives a function that answers for any of these shipments. */
export async function readFilings(
  db: OrgDatabase,
  shipments: readonly Filed[],
): Promise<(shipment: Filed) => PrintedFiling> {
  const customerIds = shipments.flatMap(({ customerId }) => customerId ?? []);
  const siteIds = shipments.flatMap(({ siteId }) => siteId ?? []);
  const theirCustomers =
    customerIds.length > 0 ? await customers.find(db, customerIds) : [];
  const theirSites = siteIds.length > 0 ? await sites.find(db, siteIds) : [];
  return ({ customerId, siteId }) => {
    const customer = theirCustomers.find(({ id }) => id === customerId);
    const site = theirSites.find(({ id }) => id === siteId);
    return {
      customer: customer ? { name: customer.name } : null,
      site: site ? { name: site.name, timeZone: site.timeZone } : null,
    };
  };
}
