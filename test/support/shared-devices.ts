import { readEnrolment } from '@stowshot/data';

import type { Call } from '../../dev/api-client';
import { DEMO_PIN, enrolShared } from '../../dev/demo/shared-device';

type Org = { admin: { call: Call } };
type Site = { url: string };

/** What `unlock` changes a first PIN to. */
export const OWN_PIN = DEMO_PIN;

/** People without e-mail, each with their first PIN. */
export async function addWorkers(org: Org, names: string[], fields = {}) {
  const { items } = await org.admin.call('addWorkers', { names, ...fields });
  return items.map(({ user, pin }) => ({ ...user, pin: pin! }));
}

/** A code that no device has scanned yet. */
export async function deviceCode(org: Org, fields = {}) {
  const made = await org.admin.call('createDevice', {
    name: 'Handheld',
    ...fields,
  });
  return { ...made, code: readEnrolment(made.url)!.code };
}

export async function enrolDevice(site: Site, org: Org, fields = {}) {
  const device = await enrolShared(site.url, org.admin.call, {
    name: 'Handheld',
    ...fields,
  });
  return {
    ...device,
    id: device.user.id,
    /** The calls that it gives name this worker. */
    async unlock({ id, pin }: { id: string; pin: string | null }) {
      const input = { personId: id, pin: pin! };
      const { mustChangePin } = await device.call('unlockDevice', input);
      if (mustChangePin)
        await device.call('unlockDevice', { ...input, newPin: OWN_PIN });
      const call: Call = (name, fields, options) =>
        device.call(name, fields, { ...options, onBehalfOf: id });
      return { id, call };
    },
  };
}

/** People who have chosen their PIN already, on a device that has since been revoked. */
export async function addWorkersWithPins(
  site: Site,
  org: Org,
  names: string[],
  fields = {},
) {
  const workers = await addWorkers(org, names, fields);
  const { id, unlock } = await enrolDevice(site, org, { name: 'Old handheld' });
  await Promise.all(workers.map(unlock));
  await org.admin.call('revokeDevice', { id });
  return workers.map(worker => ({ ...worker, pin: OWN_PIN }));
}
