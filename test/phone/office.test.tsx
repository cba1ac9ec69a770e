import './load-screens';

import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import { App } from '@app/App';

import { device } from '../../App/native/device';
import { createStandIn, LOGINS } from '../../dev/stand-in/backend';
import { erasePhone } from './doubles/file-system';

configure({ asyncUtilTimeout: 30_000 });
afterAll(erasePhone);

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test("a pasted link names a phone's server, and a screen reader reorders the master", async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => Response.json({ status: 'ok' }));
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
