import './load-screens';

import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { AppState } from 'react-native';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { App } from '@app/App';
import { startPulling } from '@app/features/sync/polling';
import { sendFailed } from '@app/features/sync/slice';
import { openStore } from '@app/redux/openStore';

import { device } from '../../App/native/device';
import { createStandIn, LOGINS } from '../../dev/stand-in/backend';
import { createFakeRecognition } from '../../dev/stand-in/recognition';
import { answerProbes, changeConnection } from './doubles/connection';
import { erasePhone } from './doubles/file-system';

configure({ asyncUtilTimeout: 30_000 });
afterAll(erasePhone);

let complaints;
beforeEach(() => {
  // The app also works by itself, on real timers and files, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  answerProbes();
  complaints = [];
  for (const level of ['warn', 'error'])
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(words.join(' ')));
  return device.storage.clear();
});
afterEach(() =>
  // Before its first notice, react-native-notifier draws an empty one of its own, and no setting replaces that.
  expect(
    complaints.filter(
      text => !text.startsWith('SafeAreaView has been deprecated'),
    ),
  ).toEqual([]),
);

const standIn = createStandIn();

/** The stand-in, behind what React Native's networking does: it sends the file that an address names. */
const createBackend = jest.fn(connection => {
  const backend = standIn.createBackend(connection);
  return {
    locateFile: url => ({ uri: connection.serverUrl + url }),
    async call(name, { image, ...input }, options) {
      if (image)
        input.image = new Blob([await readFile(fileURLToPath(image.uri))]);
      return backend.call(name, input, options);
    },
  };
});

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Jest lays nothing out, and the photo grid waits to know its width. */
function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  for (const view of screen.root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  ))
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
}

test('an operator signs in on a phone, photographs and tags a shipment offline, and finds the photo', async () => {
  render(
    <App
      device={{ ...device, recognition: createFakeRecognition() }}
      createBackend={createBackend}
    />,
  );

  await type('Server address', 'Stowshot.example/shipments');
  await type('E-mail address', LOGINS.operator.email);
  await type('Password', LOGINS.operator.password);
  await press('Sign in');
  await screen.findByText('No shipments yet — create one');
  const [connection] = createBackend.mock.lastCall;
  expect(connection.serverUrl).toBe('https://stowshot.example');

  changeConnection({ isConnected: false, isInternetReachable: false });
  await press('New shipment');
  await type(/^Reference/, 'R1');
  await press('Save');
  await press('Capture');
  await press('Take photo');
  await press('Read text');
  await press('CSQU 305438 3');
  await press('Save');
  await screen.findByRole('button', {
    name: 'Photo 1 of Container doors, Queued',
  });
  expect(await device.photoFiles.list()).toHaveLength(1);

  changeConnection({ isConnected: true, isInternetReachable: true });
  await waitFor(async () => expect(await device.photoFiles.list()).toEqual([]));
  const { items } = await standIn
    .createBackend(connection)
    .call('listPhotos', {});
  expect(items).toMatchObject([
    {
      origin: 'camera',
      tags: [{ value: 'CSQU3054383', source: 'ocr', valid: true }],
    },
  ]);

  await press('Back');
  await press('Repository', 'link');
  await screen.findByLabelText('Search by tag value or printed text');
  layOut();
  await press(/^R1\. Container doors\. Taken/);
  await screen.findByRole('img', { name: 'Photo of Container doors' });
  await screen.findByRole('button', { name: 'Open shipment R1' });
  await press('Back');

  await press('Reports', 'link');
  await screen.findByText('Create a template in Settings');
  await press('Settings', 'link');
  await screen.findByRole('button', { name: 'Sign out' });
});

test("a pasted link names a phone's server, and a screen reader reorders the master", async () => {
  const standIn = createStandIn();
  const resets = [];

  /** The stand-in mails nothing, so the link's two calls are answered here. */
  function createBackend(connection) {
    const backend = standIn.createBackend(connection);
    async function call(name, input) {
      if (name === 'describeCode')
        return { email: LOGINS.admin.email, hasAccount: true, invitedTo: null };
      if (name !== 'confirmReset') return backend.call(name, input);
      resets.push({ serverUrl: connection.serverUrl, ...input });
      return backend.call('signIn', LOGINS.admin);
    }
    return { ...backend, call };
  }
  render(<App device={device} createBackend={createBackend} />);

  await press('Use a link from an e-mail');
  fireEvent.changeText(
    await screen.findByLabelText('Link'),
    'https://dock.example/reset/confirm?code=abc123',
  );
  await press('Continue');
  fireEvent.changeText(
    await screen.findByLabelText('New password'),
    'long enough',
  );
  await press('Save and sign in');
  await press('Settings', 'link');
  expect(resets).toEqual([
    {
      serverUrl: 'https://dock.example',
      code: 'abc123',
      password: 'long enough',
    },
  ]);

  await press(/^Step\/Tag Master/);
  const handle = await screen.findByLabelText('Move Seal, 4 of 5');
  const { name } = handle.props.accessibilityActions.find(
    action => action.label === 'To the top',
  );
  fireEvent(handle, 'accessibilityAction', {
    nativeEvent: { actionName: name },
    preventDefault() {},
  });
  await screen.findByLabelText('Move Seal, 1 of 5');

  await press('Back');
  await press('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(
    'https://dock.example',
  );
});

test('coming back to the app ends the wait before the next try', async () => {
  const store = await openStore(device, createBackend);
  const setback = () => store.getState().sync.attempts.photo.setback;
  const stop = startPulling(store);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  store.dispatch(
    sendFailed({ id: 'photo', reason: 'No signal', at: Date.now() }),
  );

  const waits = ['background', 'active'].map(state => {
    changeAppState(state);
    return setback() !== undefined;
  });
  stop();
  expect(waits).toEqual([true, false]);
});
