import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import {
  type CallInput,
  type CallName,
  type CallOptions,
  type Endpoint,
  endpoints,
  i18n,
  ProblemError,
  type Reply,
} from '@stowshot/data';

import { toProblemError } from './toProblemError';
import { toRequest } from './toRequest';

/** A request is given up when nothing has moved for this long, so a slow link still gets there. */
const SILENCE_MS = 60_000;
const OTHER_SILENCES_MS: Partial<Record<CallName, number>> = {
  checkHealth: 15_000,
  uploadPiece: 30_000,
  generateReport: 600_000,
};

function readReply(endpoint: Endpoint, status: number, body: unknown): unknown {
  // The server may answer 204 although the Prefer header asked for a body. The reply's defaults then apply.
  if (endpoint.repliesOnRequest && status === 204)
    return readReply(endpoint, 200, {});
  // A Wi-Fi login page answers everything with 200 and text.
  const isOurs = endpoint.reply
    ? typeof body === 'object'
    : status === (endpoint.status ?? 204);
  if (!isOurs) throw new ProblemError('unreachable');
  const read = endpoint.reply?.safeParse(body);
  if (read?.error) throw new ProblemError('reply_unreadable');
  return read?.data;
}

/** Makes one call, and accepts only a reply of the shape that its route promises. */
export async function exchange<Name extends CallName>(
  client: AxiosInstance,
  name: Name,
  input: CallInput<Name>,
  {
    idempotencyKey,
    onBehalfOf,
    doneAt,
    onProgress,
    signal,
    ...config
  }: CallOptions & Omit<AxiosRequestConfig, 'signal'> = {},
): Promise<Reply<Name>> {
  const endpoint: Endpoint = endpoints[name];
  const request = toRequest(endpoint, input);
  const abandon = new AbortController();
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const sawProgress = (): void => {
    clearTimeout(watchdog);
    watchdog = setTimeout(
      () => abandon.abort(),
      OTHER_SILENCES_MS[name] ?? SILENCE_MS,
    );
  };

  const giveUp = (): void => abandon.abort();
  if (signal?.aborted) giveUp();
  signal?.addEventListener('abort', giveUp);

  sawProgress();
  try {
    const { status, data } = await client.request<unknown>({
      ...config,
      ...request,
      headers: {
        ...request.headers,
        'Accept-Language': i18n.language,
        'Idempotency-Key': idempotencyKey,
        'On-Behalf-Of': onBehalfOf,
        'Done-At': doneAt,
      },
      signal: abandon.signal,
      onDownloadProgress: sawProgress,
      onUploadProgress: ({ progress }) => {
        sawProgress();
        if (progress !== undefined) onProgress?.(progress);
      },
    });
    return readReply(endpoint, status, data) as Reply<Name>;
  } catch (error) {
    throw toProblemError(error);
  } finally {
    clearTimeout(watchdog);
    signal?.removeEventListener('abort', giveUp);
  }
}
