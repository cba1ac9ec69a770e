import { fork } from 'node:child_process';

/** One server for every test file on both platforms. It stops when Jest has gone. */
export default async function startServer() {
  const child = fork(new URL('support/serve.ts', import.meta.url), {
    execArgv: [...process.execArgv, '--import', 'tsx'],
  });
  // Jest's workers inherit it.
  process.env.PHONE_SERVER_URL = await new Promise((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start')));
    child.once('message', resolve);
  });
  child.unref();
  child.channel.unref();
}
