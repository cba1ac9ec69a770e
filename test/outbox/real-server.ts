import { createHttpBackend } from '@app/data/http/createHttpBackend';

import { passThrough } from '../../dev/stand-in/backend/queue';
import { createOrganisation } from '../support/organisation';

/** A new organisation on the real server, with the stand-in's switches for faults, to hand to `createPhone`. */
export async function inPlaceOfStandIn(server) {
  const queue = { faultFor: () => 'none', delayMs: 0 };
  /** By user, so that a sign-in outlives a restart. */
  const signedIn = new Map();
  const connections = new Map();

  function createBackend(connection) {
    const { currentUserId } = connection;
    async function send(name, input, options) {
      connections.set(currentUserId(), connection);
      if (name !== 'signIn' && name !== 'enrolDevice')
        return signedIn.get(currentUserId()).call(name, input, options);
      let keychain;
      const backend = createHttpBackend({
        serverUrl: server.url,
        device: {
          windows: { withLock: (_name, work) => work() },
          secrets: {
            loadRefreshToken: async () => keychain,
            saveRefreshToken: async token => void (keychain = token),
          },
        },
        currentUserId: () => session.user.id,
        onSessionEnded: why =>
          connections.get(session.user.id).onSessionEnded(why),
        onSessionUnknown: () =>
          connections.get(session.user.id).onSessionUnknown?.(),
      });
      const { email, password, code, attemptId } = input;
      const session = await backend.call(name, {
        email,
        password,
        code,
        attemptId,
      });
      signedIn.set(session.user.id, backend);
      return session;
    }
    return {
      call: (name, ...rest) =>
        passThrough(queue, name, () => send(name, ...rest)),
      locateFile: uri => ({ uri }),
    };
  }
  return { queue, createBackend, logins: await createOrganisation(server) };
}
