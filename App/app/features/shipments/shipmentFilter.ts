import { type ShipmentStatus, shipmentStatusSchema } from '@stowshot/data';

import type { ShipmentFilterParams } from '@app/navigation/routes';

export interface ShipmentFilter {
  q?: string;
  status?: ShipmentStatus;
  flagged?: 'true';
}

/** The filter in an address, without whatever makes no sense there. */
export function parseFilter(
  params: ShipmentFilterParams | undefined,
): ShipmentFilter {
  return {
    q: typeof params?.q === 'string' ? params.q : undefined,
    status: shipmentStatusSchema.safeParse(params?.status).data,
    flagged: params?.flagged === 'true' ? 'true' : undefined,
  };
}
