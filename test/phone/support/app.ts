import { AppRegistry } from 'react-native';

import { dropRequests } from '../system/network';
import { press, settle, type } from './actions';
import { findRole } from './screen';
import { SERVER } from './server';

/** React keeps the tags 1, 11, 21 and so on for roots. */
let rootTag = 1;

async function run(name) {
  await stopApp();
  rootTag += 10;
  AppRegistry.runApplication(name, { rootTag, initialProps: {} });
  await settle();
}

/** Starts the app from its real entry point. Called again, it restarts the app on what the phone has stored. */
export function startApp() {
  jest.requireActual('../../../App/index.js');
  return run('Stowshot');
}

/** Shows one element in place of the app. */
export function show(element) {
  AppRegistry.registerComponent('Element', () => () => element);
  return run('Element');
}

export async function stopApp() {
  globalThis.RN$stopSurface?.(rootTag);
  await settle();
  dropRequests();
  await settle();
}

/** Starts the app, and signs in a member of an organisation from `createOrganisation`. */
export async function signIn({ email, password }) {
  await startApp();
  await type('Server address', SERVER);
  await type('E-mail address', email);
  await type('Password', password);
  await press('Sign in');
  await findRole('link', 'Settings');
}
