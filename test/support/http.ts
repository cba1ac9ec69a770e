import { type EndpointName, endpoints } from '@stowshot/data';

import { toRequest } from '../../dev/api-client';

/** Calls a route and gives the bare response, for tests of statuses, headers and files. */
export function send(
  site: { url: string },
  name: EndpointName,
  input: object,
  headers: Record<string, string> = {},
) {
  const request = toRequest(site.url, endpoints[name], input);
  for (const [header, value] of Object.entries(headers))
    request.headers.set(header, value);
  return fetch(request);
}

/** The header that proves a sign-in. */
export function bearerOf({ accessToken }: { accessToken: string }) {
  return { authorization: `Bearer ${accessToken}` };
}
