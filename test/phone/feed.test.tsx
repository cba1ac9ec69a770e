import {
  createOrganisation,
  findText,
  intercept,
  requests,
  setAppState,
  settle,
  signIn,
  waitFor,
} from './support';
import { dropRequests } from './system/network';

let org;
beforeEach(async () => {
  org = await createOrganisation();
});

const sent = pattern => requests.filter(({ url }) => pattern.test(url));
const expectHeld = count =>
  waitFor(() => expect(sent(/wait=/)).toHaveLength(count));

test('in the background the phone holds no request, and it catches up on its return', async () => {
  let open = 0;
  intercept(({ url }, pass) => {
    if (!url.includes('wait=')) return pass();
    open++;
    return pass().finally(() => open--);
  });
  await signIn(org.operator);
  await waitFor(() => expect(open).toBe(1));

  setAppState('background');
  await waitFor(() => expect(open).toBe(0));
  const before = sent(/changes/).length;
  await org.draft();
  await settle();
  expect(sent(/changes/)).toHaveLength(before);

  setAppState('active');
  await findText('R1');
  await waitFor(() => expect(open).toBe(1));
});

test('a held request that is cut is made again without doubting the server, unless that has gone', async () => {
  await signIn(org.operator);
  await expectHeld(1);
  const checks = sent(/health/).length;
  dropRequests();
  await expectHeld(2);
  expect(sent(/health/)).toHaveLength(checks);

  intercept(() => Promise.reject(new Error('Connection refused')));
  dropRequests();
  await findText(/The server is not answering/);
});

test('a server of an earlier release is polled, and never asked to wait', async () => {
  intercept(async ({ url }, pass) => {
    const reply = await pass();
    if (!url.includes('/changes')) return reply;
    const { canWait, ...page } = JSON.parse(reply.body);
    return { ...reply, body: JSON.stringify(page) };
  });
  await signIn(org.operator);
  await waitFor(() => expect(sent(/maxBehind/)[0]?.status).toBe(200));
  await org.draft();
  await findText('R1');
  expect(sent(/wait=/)).toEqual([]);
});
