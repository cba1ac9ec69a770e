import { hosts, nodeFetch } from '../system/network';

const { load, serverUrl: url } = globalThis.outside;

/** The real server, as the phone knows it. */
export const SERVER = 'https://stowshot.example';

/** An organisation of its own on the real server. See test/support/organisation.ts. */
export async function createOrganisation() {
  const organisations = await load('test/support/organisation.ts');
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
  const pictures = await load('dev/pictures/index.ts');
  return pictures.photograph(pictures[scene](details));
}

export const readPdf = async bytes =>
  (await load('test/support/read-pdf.ts')).readPdf(bytes);
