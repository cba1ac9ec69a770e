import {
  daySchema,
  idSchema,
  SHIPMENT_SORTS,
  SHIPMENT_STATUSES,
  STAGES,
} from '@stowshot/data';

import type { ShipmentQuery } from '@app/data';
import type { ShipmentFilterParams } from '@app/navigation/routes';

/** As the address has it. There, no `siteId` means the person's home site, and `ALL_SITES` means all. */
export type ShipmentFilter = ShipmentQuery;

export const ALL_SITES = 'all';

/** The filter in an address, without whatever makes no sense there. */
export function parseFilter(params: ShipmentFilterParams = {}): ShipmentFilter {
  return {
    q: typeof params.q === 'string' ? params.q : undefined,
    status: SHIPMENT_STATUSES.find(status => status === params.status),
    stage: STAGES.find(stage => stage === params.stage),
    flagged: params.flagged === 'true' ? 'true' : undefined,
    customerId: idSchema.safeParse(params.customerId).data,
    siteId:
      params.siteId === ALL_SITES
        ? ALL_SITES
        : idSchema.safeParse(params.siteId).data,
    submittedOn: daySchema.safeParse(params.submittedOn).data,
    sort: SHIPMENT_SORTS.find(sort => sort === params.sort),
    order: (['asc', 'desc'] as const).find(order => order === params.order),
  };
}
