import { cp } from 'node:fs/promises';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { setGenericPassword } from 'react-native-keychain';

import { readSavedWork } from '../support/read-saved-work';
import { bytesIn, FORMATS, pathIn, readFixture } from '../upgrade/fixtures';
import { forkUpgradedSite } from '../upgrade/site-process';
import { savedDocuments } from './modules/RNDocumentPicker';
import {
  DOCUMENTS,
  findText,
  goBack,
  nativeModule,
  press,
  SERVER,
  startApp,
  type,
  waitFor,
} from './support';
import { hosts } from './system/network';

describe.each(FORMATS)('after an upgrade from %s', format => {
  const { url: recordedUrl, logins } = readFixture(format, 'site');
  let site;

  beforeAll(async () => {
    site = await forkUpgradedSite(format);
    hosts.set(SERVER, site.url);
  });
  afterAll(() => site.stop());

  test('a phone is still signed in, sends its outbox, and keeps what was refused', async () => {
    const sent = readFixture(format, 'phone-sent');
    const { keychain, documents, databases } = readFixture(format, 'phone', {
      ...site.swaps,
      [recordedUrl]: SERVER,
    });
    for (const [service, { username, password }] of Object.entries(keychain))
      await setGenericPassword(username, password, { service });
    for (const [path, file] of Object.entries(documents))
      await cp(pathIn(format, file), `${DOCUMENTS}/${path}`);
    for (const [name, values] of Object.entries(databases))
      for (const [key, { json }] of Object.entries(values))
        await createAsyncStorage(name).setItem(key, JSON.stringify(json));

    await startApp();
    await press(/^Uploads: 1 upload needing attention/);
    await waitFor(async () =>
      expect(await site.arrivals()).toMatchObject({
        shipments: sent.shipments,
        mailedTo: expect.arrayContaining([sent.mailedTo]),
      }),
    );
    for (const name of Object.keys(databases))
      expect(nativeModule('RNAsyncStorage').getKeys).toHaveBeenCalledWith(name);

    await findText('Needs attention');
    await findText('The shipment has been deleted');
    await press('Save to device');
    const [, refused] = Object.entries(documents).find(([path]) =>
      path.includes(sent.refusedPhotoId),
    );
    await waitFor(() =>
      expect([...savedDocuments.values()].map(readSavedWork)).toMatchObject([
        { photos: [bytesIn(format, refused)] },
      ]),
    );

    // The colleague's photo goes out when they sign in.
    await goBack();
    await press('Settings', 'link');
    await press('Sign out');
    await press('Sign out now');
    await type('E-mail address', logins.admin.email);
    await type('Password', logins.admin.password);
    await press('Sign in');
    await waitFor(async () =>
      expect((await site.arrivals()).photoIds).toContain(
        sent.colleaguesPhotoId,
      ),
    );
  });
});
