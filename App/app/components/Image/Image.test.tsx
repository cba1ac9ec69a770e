import { useState } from 'react';
import sharp from 'sharp';

import {
  findImage,
  intercept,
  requests,
  settle,
  show,
  waitFor,
} from '../../../../test/phone/support';
import { Image } from './Image';

const uri = 'https://stowshot.example/api/photos/1/thumb';
const create = { width: 4, height: 3, channels: 3, background: 'teal' };
const statuses = () => requests.map(({ status }) => status);

/** Shows an image from a server that refuses the token "expired", once `delay` has passed. */
async function showImage(firstToken, delay?) {
  intercept(async ({ headers }) => {
    await delay;
    if ((headers?.Authorization ?? 'expired') === 'expired')
      return { status: 401 };
    return { body: await sharp({ create }).jpeg().toBuffer() };
  });
  const onError = jest.fn();
  let setToken;
  function Photo() {
    const [Authorization, set] = useState(firstToken);
    setToken = set;
    return (
      <Image source={{ uri, headers: { Authorization } }} onError={onError} />
    );
  }
  await show(<Photo />);
  await waitFor(() => expect(requests).toHaveLength(1));
  return {
    onError,
    async renewToken() {
      setToken('renewed');
      await settle();
    },
  };
}

test('an image that shows is left alone when the token is renewed', async () => {
  const { renewToken } = await showImage('valid');
  const view = await findImage(uri);

  await renewToken();
  expect(await findImage(uri)).toBe(view);
  expect(statuses()).toEqual([200]);
});

test('an image that was refused shows once the token is renewed', async () => {
  const { onError, renewToken } = await showImage('expired');
  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));

  await renewToken();
  await findImage(uri);
  expect(statuses()).toEqual([401, 200]);
});

test('a refusal that arrives after the token was renewed is no failure', async () => {
  let arrive;
  const { onError, renewToken } = await showImage(
    'expired',
    new Promise(resolve => (arrive = resolve)),
  );

  await renewToken();
  arrive();
  await findImage(uri);
  expect(statuses()).toEqual([401, 200]);
  expect(onError).not.toHaveBeenCalled();
});
