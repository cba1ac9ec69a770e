import { createHttpBackend } from '@app/data/http/createHttpBackend';

import { createStandIn, LOGINS } from '../../dev/stand-in/backend';
import { createOrganisation } from '../support/organisation';
import { startTestServer } from '../support/server';

/** Signs in on a device of its own, as the app would. */
async function signIn(createBackend, serverUrl, { email, password }) {
  const session = { userId: undefined };
  const backend = createBackend({
    serverUrl,
    device: { windows: { withLock: (_name, work) => work() } },
    currentUserId: () => session.userId,
    onSessionEnded: () => undefined,
  });
  session.userId = (await backend.call('signIn', { email, password })).user.id;
  return { ...backend, id: session.userId, email };
}

async function signInTeam(createBackend, serverUrl, logins) {
  const [admin, operator, viewer] = await Promise.all(
    [logins.admin, logins.operator, logins.viewer].map(login =>
      signIn(createBackend, serverUrl, login),
    ),
  );
  return { admin, operator, viewer };
}

/** Each starts a backend, whose `newTeam` gives a signed-in client for each role of an untouched organisation. */
export const BACKENDS = {
  'the stand-in': async () => ({
    newTeam: () => signInTeam(createStandIn().createBackend, '', LOGINS),
    stop: () => undefined,
  }),
  'the server': async () => {
    const server = await startTestServer();
    return {
      newTeam: async () =>
        signInTeam(
          createHttpBackend,
          server.url,
          await createOrganisation(server),
        ),
      stop: server.stop,
    };
  },
};
