import { endpoints, type PhotoFilter } from '@stowshot/data';

export type RepositoryFilter = Omit<PhotoFilter, 'shipmentId' | 'tag'>;

const { q, customerId, siteId, stepId, takenBy, from, to, flagged } =
  endpoints.listPhotos.input.shape;

/** The filter in an address, without whatever makes no sense there. */
export function parseFilter(params: RepositoryFilter = {}): RepositoryFilter {
  return {
    q: q.safeParse(params.q).data || undefined,
    customerId: customerId.safeParse(params.customerId).data,
    siteId: siteId.safeParse(params.siteId).data,
    stepId: stepId.safeParse(params.stepId).data,
    takenBy: takenBy.safeParse(params.takenBy).data,
    from: from.safeParse(params.from).data,
    to: to.safeParse(params.to).data,
    flagged: flagged.safeParse(params.flagged).data,
  };
}

export const NO_FILTER = parseFilter();

export function isFiltered(filter: RepositoryFilter): boolean {
  return Object.values(filter).some(Boolean);
}
