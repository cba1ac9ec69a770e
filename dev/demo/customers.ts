import type { Filing } from '@stowshot/data';

import type { Call } from '../api-client';
import { accountOf } from './accounts';
import { enrolInvited, type Member, type Site } from './enrol-team';
import { demoId, type DemoShipment } from './shipments';

const CUSTOMERS = ['Demo Machinery', 'Demo Chemicals', 'Demo Foods'] as const;
const SITES = ['Harbour terminal', 'Singapore depot'] as const;

/** Most work is done at the first site. */
export function filingOf({ seed }: DemoShipment): Filing {
  return {
    customerId: demoId(CUSTOMERS[seed % CUSTOMERS.length] ?? ''),
    siteId: demoId(SITES[seed % 4 === 0 ? 1 : 0]),
  };
}

/** Adds them once. */
export async function addCustomersAndSites(call: Call): Promise<void> {
  const { timeZone } = await call('getOrganisation', {});
  for (const [index, name] of SITES.entries()) {
    await call('createSite', {
      id: demoId(name),
      name,
      timeZone: index === 0 ? timeZone : 'Asia/Singapore',
    });
  }
  for (const [index, name] of CUSTOMERS.entries()) {
    const contacts = [`office@customer${index + 1}.test`];
    await call('createCustomer', { id: demoId(name), name, contacts });
  }
}

/** Gives customers a report, and the first of them a login and Mail on Submit. */
export async function openToCustomers(
  site: Site,
  admin: Member,
): Promise<void> {
  const customerId = demoId(CUSTOMERS[0]);
  const [template] = (await admin.call('listTemplates', {})).items;
  await admin.call('updateOrganisation', { customerTemplateId: template?.id });
  await admin.call('updateCustomer', { id: customerId, mailOnSubmit: true });
  await enrolInvited(site, admin, accountOf('Customer'), {
    role: 'viewer',
    customerId,
  });
}
