// What lies under React Native's XMLHttpRequest, FormData and fetch.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { emit } from '../system/modules';
import { NodeAbortController, send } from '../system/network';
import { isAndroid } from '../system/platform';
import { bytesOf, storeBlob } from './BlobModule';

const underWay = new Map();

const AS_RESPONSE = {
  text: bytes => bytes.toString(),
  base64: bytes => bytes.toString('base64'),
  blob: bytes => storeBlob(bytes),
};

/** Android is given headers as pairs, and iOS as an object. */
const readHeaders = headers =>
  Object.fromEntries(
    (isAndroid ? headers : Object.entries(headers)).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );

function contentOf({ string, base64, blob, uri }) {
  if (string !== undefined) return Buffer.from(string);
  if (base64 !== undefined) return Buffer.from(base64, 'base64');
  if (blob) return bytesOf(blob);
  if (uri?.startsWith('data:')) return Buffer.from(uri.split(',')[1], 'base64');
  return uri && readFileSync(fileURLToPath(uri));
}

function encodeForm(parts, headers) {
  const type = (isAndroid && headers['content-type']) || 'multipart/form-data';
  if (!type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  const boundary = randomUUID();
  const pieces = parts.flatMap(part => {
    const own = readHeaders(part.headers);
    if (isAndroid && part.uri && !own['content-type'])
      throw new Error('Binary FormData part needs a content-type header.');
    const lines = Object.entries(own).map(pair => `${pair.join(': ')}\r\n`);
    return [`--${boundary}\r\n`, ...lines, '\r\n', contentOf(part), '\r\n'];
  });
  return {
    headers: { ...headers, 'content-type': `${type}; boundary=${boundary}` },
    body: Buffer.concat(
      [...pieces, `--${boundary}--\r\n`].map(piece => Buffer.from(piece)),
    ),
  };
}

function encode(method, data, headers) {
  if (method === 'GET') return { headers };
  if (data.formData) return encodeForm(data.formData, headers);
  const body = contentOf(data);
  if (isAndroid && body && !data.blob && !headers['content-type'])
    throw new Error('Payload is set but no content-type header specified');
  return { headers, body };
}

async function exchange(id, { method, url, headers, data, responseType }) {
  const cancel = new NodeAbortController();
  underWay.set(id, cancel);
  const tell = (event, ...details) =>
    underWay.has(id) && emit(event, [id, ...details]);
  await setImmediate();

  let failure = null;
  try {
    const request = {
      method,
      url,
      ...encode(method, data, readHeaders(headers)),
    };
    const reply = url.startsWith('file:')
      ? { status: 200, headers: {}, body: contentOf({ uri: url }) }
      : await send(request, cancel);
    const sent = request.body?.length;
    if (sent) tell('didSendNetworkData', sent, sent);
    tell('didReceiveNetworkResponse', reply.status, reply.headers, url);
    if (reply.breaksOff) throw new Error('The connection was lost');
    tell('didReceiveNetworkData', AS_RESPONSE[responseType](reply.body));
  } catch (error) {
    failure = error.message;
  }
  tell('didCompleteNetworkResponse', failure, false);
  underWay.delete(id);
}

function sendOnAndroid(method, url, id, headers, data, responseType) {
  void exchange(id, { method, url, headers, data, responseType });
}

let lastId = 0;
/** iOS names the request itself, a moment later. */
function sendOnIos(request, onNamed) {
  const id = ++lastId;
  void setImmediate().then(() => onNamed(id));
  void exchange(id, request);
}

function abortRequest(id) {
  underWay.get(id)?.abort();
  underWay.delete(id);
}

/** A reply that came after its test file had ended would crash Jest. */
export function abortRequests() {
  for (const id of underWay.keys()) abortRequest(id);
}

export default {
  sendRequest: isAndroid ? sendOnAndroid : sendOnIos,
  abortRequest,
  addListener() {},
  removeListeners() {},
};
