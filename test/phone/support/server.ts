import { hosts, nodeFetch } from '../system/network';

/** The real server, as the phone knows it. */
export const SERVER = 'https://stowshot.example';

/** An organisation of its own on the real server. See test/support/organisation.ts. */
export async function createOrganisation() {
  const [url, organisations] = await Promise.all([
    globalThis.outside.serverUrl(),
    globalThis.outside.organisations(),
  ]);
  hosts.set(SERVER, url);
  const mailbox = {
    nextMailTo: async address =>
      (await nodeFetch(`${url}/next-mail/${address}`)).json(),
  };
  const org = await organisations.createOrganisation({ url, mailbox });
  return { ...org, mailbox };
}

/** A JPEG of one of the scenes in dev/pictures, such as `drawDoors`. */
export async function photoOf(scene, details) {
  const pictures = await globalThis.outside.pictures();
  return pictures.photograph(pictures[scene](details));
}
