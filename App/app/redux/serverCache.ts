import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { type EndpointName, endpoints, type Problem } from '@stowshot/data';

/** All of a route's replies, or those about one shipment. */
export type CacheTag = EndpointName | { type: EndpointName; id: string };

/** Replies that the local store does not keep, held in memory while a screen shows them. Tagged by route name. */
export const serverCache = createApi({
  reducerPath: 'serverCache',
  baseQuery: fakeBaseQuery<Problem>(),
  tagTypes: Object.keys(endpoints) as EndpointName[],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
