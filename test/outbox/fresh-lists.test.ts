// The change feed does not tell of these lists, so a screen would go on showing the old one.

import { afterAll, expect, test } from 'vitest';

import { callBackend } from '@app/data/callBackend';
import { serverCache } from '@app/redux/serverCache';

import { startTestServer } from '../support/server';
import { createPhone } from './phone';
import { inPlaceOfStandIn } from './real-server';

const server = await startTestServer();
const phone = await createPhone(await inPlaceOfStandIn(server), 'admin');
afterAll(async () => {
  phone.stop();
  await server.stop();
});
const call = (name, input = {}) => phone.dispatch(callBackend(name, input));

const { listOnScreen } = serverCache.injectEndpoints({
  endpoints: build => ({
    listOnScreen: build.query({
      queryFn: async name => ({ data: (await call(name)).items }),
      providesTags: (_reply, _error, name) => [name],
    }),
  }),
}).endpoints;

test.each([
  ['listDevices', 'createDevice', {}],
  ['listApiKeys', 'createApiKey', { role: 'viewer' }],
])('%s is fetched again after %s', async (list, change, fields) => {
  const shown = () => listOnScreen.select(list)(phone.store.getState()).data;
  await phone.dispatch(listOnScreen.initiate(list));
  expect(shown()).toEqual([]);
  await call(change, { name: 'Dock 4', ...fields });
  await expect
    .poll(shown, { timeout: 10_000 })
    .toMatchObject([{ name: 'Dock 4' }]);
});
