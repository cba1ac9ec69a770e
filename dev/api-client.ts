import {
  type Backend,
  type Endpoint,
  endpoints,
  fillPath,
  ProblemError,
  problemSchema,
  type Reply,
} from '@stowshot/data';

export type Call = Backend['call'];

export function toRequest(
  serverUrl: string,
  endpoint: Endpoint,
  input: object,
): Request {
  const fields = Object.entries(
    input as Record<string, string | undefined>,
  ).filter((field): field is [string, string] => field[1] !== undefined);
  const url = `${serverUrl}/api${fillPath(endpoint.path, input).path}`;
  const method = endpoint.method.toUpperCase();

  if (method === 'GET')
    return new Request(`${url}?${new URLSearchParams(fields).toString()}`);
  if (endpoint.takesCsv) {
    const { csv, ...query } = Object.fromEntries(fields);
    return new Request(`${url}?${new URLSearchParams(query).toString()}`, {
      method,
      body: csv,
      headers: { 'content-type': 'text/csv' },
    });
  }
  if (!endpoint.takesImage)
    return new Request(url, {
      method,
      body: JSON.stringify(input),
      headers: { 'content-type': 'application/json' },
    });
  const form = new FormData();
  for (const [name, value] of fields) form.append(name, value);
  return new Request(url, { method, body: form });
}

/** Calls a server's routes by name, to set up the demo and the tests. An `image` is a Blob. */
export function apiClient(serverUrl: string, accessToken?: string): Call {
  return async (name, input, { idempotencyKey, onBehalfOf, doneAt } = {}) => {
    const endpoint: Endpoint = endpoints[name];
    const request = toRequest(serverUrl, endpoint, input);
    if (accessToken)
      request.headers.set('authorization', `Bearer ${accessToken}`);
    if (idempotencyKey) request.headers.set('idempotency-key', idempotencyKey);
    if (onBehalfOf) request.headers.set('on-behalf-of', onBehalfOf);
    if (doneAt) request.headers.set('done-at', doneAt);
    if (endpoint.repliesOnRequest)
      request.headers.set('prefer', 'return=representation');
    const response = await fetch(request);
    if (!response.ok) {
      const problem = problemSchema.parse(await response.json());
      throw new ProblemError(problem.code, problem);
    }
    return (endpoint.reply && (await response.json())) as Reply<typeof name>;
  };
}
