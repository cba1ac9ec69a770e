import type { Shipment } from '@stowshot/data';

import type { OrgDatabase } from '../../db/scope';
import { addJob, QUIET_SECONDS } from '../../jobs/jobs';

/** Has Run on Submit make its report again. Each order postpones the last, so a burst of late photos gets one. */
export function orderRenewal(
  db: OrgDatabase,
  { orgId, id }: Pick<Shipment, 'orgId' | 'id'>,
): Promise<void> {
  return addJob(
    db,
    'renewReport',
    { orgId, shipmentId: id },
    { replacesTwin: true, afterSeconds: QUIET_SECONDS },
  );
}
