import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { Mutex } from 'async-mutex';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
  vi,
} from 'vitest';

import { createHttpBackend } from '@app/data/http/createHttpBackend';
import { exchange } from '@app/data/http/exchange';
import { deliverSignOut, startSession } from '@app/data/session/actions';
import { signedOut } from '@app/data/session/slice';
import { openStore } from '@app/redux/openStore';

import { teamAt } from '../../dev/demo/accounts';
import { enrolTeam } from '../../dev/demo/enrol-team';
import { refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

const team = teamAt('http-backend.test');
let server, way, backend, keychain, userId, requests, interfere, sessionEnded;

beforeAll(async () => {
  server = await startTestServer();
  await enrolTeam(server, team, 'UTC');
  // The network between the app and the real server. `interfere` may change a request or answer it.
  way = createServer((asked, answer) => {
    requests.push(asked.url);
    interfere(asked, answer);
    if (answer.writableEnded || answer.destroyed) return;
    const { method, headers } = asked;
    asked.pipe(
      request(server.url + asked.url, { method, headers }, reply =>
        reply.pipe(answer.writeHead(reply.statusCode, reply.headers)),
      ),
    );
  }).listen(0, '127.0.0.1');
  await once(way, 'listening');
});
afterAll(async () => {
  way.close();
  await server.stop();
});

const device = {
  windows: {
    withLock: (name, work) =>
      (keychain.locks[name] ??= new Mutex()).runExclusive(work),
  },
  secrets: {
    loadRefreshToken: async () => keychain.token,
    saveRefreshToken: async token => void (keychain.token = token),
  },
};
const serverUrl = () => `http://127.0.0.1:${way.address().port}`;

const startApp = (more = {}) =>
  createHttpBackend({
    serverUrl: serverUrl(),
    currentUserId: () => userId,
    onSessionEnded: sessionEnded,
    device,
    ...more,
  });

beforeEach(async () => {
  keychain = { token: null, locks: {} };
  requests = [];
  interfere = () => {};
  sessionEnded = vi.fn();
  backend = startApp();
  userId = (await backend.call('signIn', team.operator)).user.id;
  requests = [];
});
afterEach(() => vi.useRealTimers());

function expireAccessToken() {
  const { Authorization } = backend.locateFile('/').headers;
  interfere = ({ headers }) => {
    if (
      headers.authorization === Authorization &&
      !requests.includes('/api/auth/refresh')
    )
      headers.authorization = 'Bearer expired';
  };
}

test('requests that meet an expired token share one refresh, and all succeed', async () => {
  expireAccessToken();
  const replies = await Promise.all(
    [1, 2, 3].map(() => backend.call('getMe', {})),
  );
  expect(replies.map(user => user.id)).toEqual([userId, userId, userId]);
  expect(requests.filter(url => url === '/api/auth/refresh')).toHaveLength(1);
});

test('when the refresh is refused too, the app returns to Sign-in without trying again', async () => {
  expireAccessToken();
  keychain.token = 'revoked';
  expect((await refusalOf(backend.call('getMe', {}))).code).toBe(
    'not_signed_in',
  );
  expect(requests).toEqual(['/api/users/me', '/api/auth/refresh']);
  expect(sessionEnded).toHaveBeenCalledOnce();
});

test.each([
  ['a dropped connection', (_asked, answer) => answer.destroy()],
  ['a Wi-Fi login page', (_asked, answer) => answer.end('<h1>Welcome</h1>')],
  [
    "a proxy's own 401",
    (_asked, answer) => answer.writeHead(401).end('Log in'),
  ],
])('%s is no receipt, and signs nobody out', async (_name, fault) => {
  interfere = fault;
  expect(
    (await refusalOf(backend.call('deletePhoto', { id: userId }))).code,
  ).toBe('unreachable');
  expect(
    (await refusalOf(backend.call('createShipment', { reference: 'R1' }))).code,
  ).toBe('unreachable');
  backend = startApp();
  expect((await refusalOf(backend.call('getMe', {}))).code).toBe('unreachable');

  interfere = () => {};
  expect((await backend.call('getMe', {})).id).toBe(userId);
  expect(sessionEnded).not.toHaveBeenCalled();
});

test('a stale window sends nothing in the name of whoever signed in since', async () => {
  await startApp().call('signIn', team.admin);
  await refusalOf(startApp().call('createShipment', { reference: 'R1' }));
  expect(requests).not.toContain('/api/shipments');
  expect(sessionEnded).toHaveBeenCalledOnce();
});

test('a sign-out that did not get through ends the sign-in at the next attempt', async () => {
  const { token } = keychain;
  const leaver = userId;
  userId = undefined;
  interfere = (_asked, answer) => answer.destroy();
  await refusalOf(backend.call('signOut', {}));
  interfere = () => {};
  await backend.call('signOut', {});
  expect(keychain.token).toBeNull();

  [keychain.token, userId] = [token, leaver];
  expect((await refusalOf(startApp().call('getMe', {}))).code).toBe(
    'not_signed_in',
  );
});

test("a proxy's size limit is a refusal, and not tried for ever", async () => {
  interfere = (_asked, answer) =>
    answer.writeHead(413).end('<h1>Too large</h1>');
  const sending = backend.call('readImage', { image: new Blob(['door']) });
  expect((await refusalOf(sending)).code).toBe('too_large');
});

test.each([
  [408, 'unavailable'],
  [409, 'app_outdated'],
  [429, 'too_often'],
  [503, 'unavailable'],
])(
  "a later server's new problem with status %i counts as %s, in the server's words",
  async (status, code) => {
    const problem = { status, code: 'new', title: 'New', detail: 'Not today' };
    interfere = (_asked, answer) =>
      answer.writeHead(status).end(JSON.stringify(problem));
    expect(await refusalOf(backend.call('getMe', {}))).toMatchObject({
      code,
      detail: expect.stringContaining('Not today'),
    });
  },
);

test('a reply that cannot be read does not blame the connection', async () => {
  interfere = (_asked, answer) => answer.end('{"id": 7}');
  expect((await refusalOf(backend.call('getMe', {}))).detail).toBe(
    "The server's reply could not be read. Update Stowshot.",
  );
});

test('a 403 reaches the screen in plain words', async () => {
  expect((await refusalOf(backend.call('listUsers', {}))).detail).toBe(
    "You don't have permission",
  );
});

test('an upload that creeps along for an hour is kept, and one that stalls is given up', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  let upload;
  void exchange(
    { request: config => ((upload = config), new Promise(() => {})) },
    'readImage',
    { image: new Blob([]) },
  );
  await setImmediate();

  for (let step = 1; step <= 120; step++) {
    vi.advanceTimersByTime(30_000);
    upload.onUploadProgress({ progress: step / 200 });
  }
  expect(upload.signal.aborted).toBe(false);
  vi.advanceTimersByTime(60_000);
  expect(upload.signal.aborted).toBe(true);
});

test("the time is taken from the server's own reply, and not from a login page or a cache", async () => {
  const onTime = vi.fn();
  const { call } = startApp({ timeRequest: () => onTime });
  for (const headers of [
    {},
    { Age: 600, 'Server-Time': '2020-01-01T00:00:00Z' },
  ]) {
    interfere = (_asked, answer) =>
      answer.writeHead(200, headers).end('{"status":"ok"}');
    await call('checkHealth', {});
  }
  expect(onTime).not.toHaveBeenCalled();

  interfere = () => {};
  const before = Date.now();
  await call('checkHealth', {});
  expect(onTime.mock.calls).toEqual([
    [expect.toSatisfy(time => time >= before && time <= Date.now())],
  ]);
});

/** A tab that owes the server a sign-out. It shares `stored` with the others, but their messages have yet to reach it. */
async function openSignedOutTab(stored) {
  const tab = await openStore(
    {
      ...device,
      fixedServerUrl: serverUrl(),
      photoCache: { clear: async () => {}, keepOnly: async () => {} },
      stopwatch: { read: () => 0, run: 'tab', countsSleep: false },
      storage: {
        getAllKeys: async () => Object.keys(stored),
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, stored[key]])),
        setMany: async entries =>
          Object.assign(stored, await setImmediate(entries)),
      },
    },
    createHttpBackend,
  );
  tab.dispatch(signedOut('requested'));
  await tab.dispatch((_dispatch, _getState, { flushOutbox }) => flushOutbox());
  return tab;
}

test.each([
  ['the same', 0],
  ['another', 1],
])(
  'a sign-out that waited in %s tab does not end the sign-in before it',
  async (_name, teller) => {
    const stored = {};
    const tabs = await Promise.all([stored, stored].map(openSignedOutTab));
    await Promise.all([
      tabs[0].dispatch(startSession('signIn', team.operator)),
      tabs[teller].dispatch(deliverSignOut()),
    ]);

    expect((await startApp().call('getMe', {})).id).toBe(userId);
  },
);
