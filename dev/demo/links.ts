import type { Call } from '../api-client';

const CONSIGNEE = 'consignee@customer.test';

/** Sees to it that each shipment with a report has been sent to its consignee, who has had a look. */
export async function mailLinks(call: Call, asVisitor: Call): Promise<void> {
  for (const { shipmentId } of (await call('listReports', {})).items) {
    if ((await call('listLinks', { shipmentId })).items.length > 0) continue;
    const { token } = await call('createLink', {
      shipmentId,
      email: CONSIGNEE,
    });
    await asVisitor('getShared', { token });
  }
}
