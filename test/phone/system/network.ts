// What lies between the phone and a server. Calls, images and downloads all go through it.
import { setImmediate } from 'node:timers/promises';
import { URL } from 'node:url';

import { emit } from './modules';
import { isAndroid } from './platform';

// Taken before React Native puts its own in their place.
export const { fetch: nodeFetch, AbortController: NodeAbortController } =
  globalThis;

/** The origins that the phone can reach, each with the loopback address behind it. */
export const hosts = new Map();
/** Every request that left the phone, with its `status` once it is answered. */
export const requests = [];

const CONNECTED = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
};
const underWay = new Set();
let connection = CONNECTED;
let interceptor;

/** Only Android gives a verdict of its own on whether the Internet can be reached. */
export function connectionState() {
  const { isInternetReachable, ...state } = connection;
  return isAndroid ? connection : state;
}

export function dropRequests() {
  for (const drop of underWay) drop();
}

export function changeConnection(change) {
  connection = { ...connection, ...change };
  if (!connection.isConnected) dropRequests();
  emit('netInfo.networkStatusDidChange', connectionState());
}

export const goOnline = () => changeConnection(CONNECTED);
export const goOffline = () =>
  changeConnection({
    type: 'none',
    isConnected: false,
    isInternetReachable: false,
  });

/**
 * Until the test ends, `answer(request, pass)` gives each reply: `{ status, headers, body, breaksOff }`.
 * `pass()` asks the server. Throwing fails the request.
 */
export function intercept(answer) {
  interceptor = answer;
}

export function resetNetwork() {
  connection = CONNECTED;
  interceptor = undefined;
  requests.length = 0;
}

async function askServer({ url, method, headers, body }, signal) {
  const { origin, pathname, search } = new URL(url);
  if (!hosts.has(origin)) throw new Error(`Unable to resolve host ${origin}`);
  const reply = await nodeFetch(hosts.get(origin) + pathname + search, {
    method,
    // While Jest is busy, the server may close an idle connection unnoticed.
    headers: { ...headers, connection: 'close' },
    body,
    signal,
    redirect: 'manual',
  });
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    body: Buffer.from(await reply.arrayBuffer()),
  };
}

export async function send(details, cancel = new NodeAbortController()) {
  const request = { method: 'GET', ...details };
  requests.push(request);
  const drop = () => cancel.abort();
  const dropped = new Promise((_, reject) => {
    cancel.signal.onabort = () => reject(new Error('The connection was lost'));
  });
  async function travel() {
    await setImmediate();
    if (!connection.isConnected) throw new Error('There is no connection');
    const pass = () => askServer(request, cancel.signal);
    return interceptor ? interceptor(request, pass) : pass();
  }

  underWay.add(drop);
  try {
    const reply = await Promise.race([dropped, travel()]);
    const { status = 200, headers = {}, body = '', breaksOff } = reply;
    request.status = status;
    return { status, headers, body: Buffer.from(body), breaksOff };
  } finally {
    underWay.delete(drop);
  }
}
