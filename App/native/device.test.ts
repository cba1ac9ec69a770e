import 'react-native-get-random-values';

import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';
import sharp from 'sharp';

import { scanCodesInImageAsync } from '../../test/phone/doubles/barcode-scanner';
import { undisposedImages } from '../../test/phone/doubles/nitro-image';
import {
  cancellation,
  savedDocuments,
} from '../../test/phone/modules/RNDocumentPicker';
import {
  CACHES,
  changeConnection,
  disk,
  DOCUMENTS,
  goOffline,
  intercept,
  isAndroid,
  nativeModule,
  requests,
  settle,
  TEMPORARY,
  waitFor,
  writeTemporaryFile,
} from '../../test/phone/support';
import { device } from './device';

const Disk = nativeModule('StowshotDisk');
const { copyFile, moveFile } = nativeModule('ReactNativeFs');
const { launchImageLibrary } = nativeModule('ImagePicker');
const { pick, writeDocuments } = nativeModule('RNDocumentPicker');
const Share = nativeModule('RNShare');

const { documents, gallery, network, photoFiles, recognition, secrets } =
  device;

const pictureOf = async bytes => ({
  uri: pathToFileURL(await writeTemporaryFile(bytes)).href,
});
const contentOf = ({ uri }) => readFileSync(fileURLToPath(uri), 'utf8');
const expectGone = ({ uri }) =>
  waitFor(() => expect(existsSync(fileURLToPath(uri))).toBe(false));

describe('photo files', () => {
  test('a kept photo stays, whatever is released, until it is removed', async () => {
    expect(await photoFiles.list()).toEqual([]);
    const [shot, retaken] = [await pictureOf('abc'), await pictureOf('blur')];
    await photoFiles.keep(shot, 'photo-1');

    const kept = await photoFiles.open('photo-1');
    [kept, shot, retaken].forEach(photoFiles.release);
    await expectGone(retaken);

    expect(await photoFiles.list()).toEqual(['photo-1']);
    expect(contentOf(await photoFiles.forUpload(kept))).toBe('abc');
    expect(await photoFiles.sha256(kept)).toMatch(/^ba7816bf8f01cfea/);

    await photoFiles.remove('photo-1');
    await photoFiles.remove('photo-1');
    expect(await photoFiles.open('photo-1')).toBeNull();
  });

  test('on a full phone the shot fails, and half a file is never listed as a photo', async () => {
    const shot = await pictureOf('abc');
    moveFile.mockImplementationOnce(async (_, to) => {
      writeFileSync(to, 'a');
      throw new Error('ENOSPC');
    });

    await expect(photoFiles.keep(shot, 'photo-2')).rejects.toThrow('ENOSPC');
    expect(await photoFiles.list()).toEqual([]);
    expect(contentOf(shot)).toBe('abc');
  });

  const inDocuments = path => path.replace(DOCUMENTS, '.');

  /** Runs `work` on a slow disk. Gives each flush that ended in time, with the photos that were kept as it ended. */
  async function flushesDuring(work) {
    const ended = [];
    await Disk.flush.withImplementation(async path => {
      await setTimeout(20);
      ended.push([inDocuments(path), readdirSync(`${DOCUMENTS}/photos`)]);
    }, work);
    return ended;
  }

  test('saving waits until the bytes and then the name are on the disk, and removing until the name is off it', async () => {
    const shot = await pictureOf('abc');

    expect(await flushesDuring(() => photoFiles.keep(shot, 'door'))).toEqual([
      ['./arriving/3+door', []],
      ['.', []],
      ['./photos', ['door']],
    ]);
    expect(await flushesDuring(() => photoFiles.remove('door'))).toEqual([
      ['./photos', []],
    ]);
  });

  test.each(['./arriving/3+seal', '.', './photos'])(
    'if %s cannot be flushed the shot fails, and does not turn up later',
    async failing => {
      const shot = await pictureOf('abc');
      await Disk.flush.withImplementation(
        async path => {
          if (inDocuments(path) === failing) throw new Error('EIO');
        },
        () => expect(photoFiles.keep(shot, 'seal')).rejects.toThrow('EIO'),
      );
      expect(await photoFiles.list()).toEqual([]);
    },
  );

  /** Keeps a shot until the app is killed, just after the first move. */
  async function killedAfter(name, move) {
    const shot = await pictureOf('abc');
    await new Promise(killed => {
      moveFile.mockImplementationOnce(
        (from, to) => new Promise(() => killed(move(from, to))),
      );
      void photoFiles.keep(shot, name);
    });
  }

  test('a photo that a crash caught on its way in is kept if it is whole, and otherwise dropped', async () => {
    await killedAfter('whole', renameSync);
    await killedAfter('half', (_, to) => writeFileSync(to, 'a'));

    expect(await flushesDuring(photoFiles.list)).toEqual([
      ['./arriving/3+whole', []],
      ['.', []],
      ['./photos', ['whole']],
    ]);
    expect(await photoFiles.list()).toEqual(['whole']);
    expect(contentOf(await photoFiles.open('whole'))).toBe('abc');
    await waitFor(() =>
      expect(readdirSync(`${DOCUMENTS}/arriving`)).toEqual([]),
    );
  });
});

describe('gallery', () => {
  const galleryAnswers = result =>
    launchImageLibrary.mockImplementation((_, answer) => answer(result));

  test('photos are taken, and each other file is refused by name', async () => {
    const asset = async (fileName, type, fileSize) => ({
      ...(await pictureOf(fileName)),
      fileName,
      type,
      fileSize,
    });
    const assets = await Promise.all([
      asset('door.jpg', 'image/jpg', 3e6),
      asset('seal.heic', 'image/heic', 2e6),
      asset('joke.gif', 'image/gif', 1e5),
      asset('yard.png', 'image/png', 6e7),
      asset('cloud.jpg', 'image/jpg', undefined),
    ]);
    galleryAnswers({ assets });

    const { pictures, refusals } = await gallery.pick({ several: true });

    expect(pictures.map(contentOf)).toEqual(['door.jpg', 'seal.heic']);
    expect(refusals).toEqual([
      'joke.gif is not a JPEG, PNG, WebP or HEIC photo',
      'yard.png is larger than 50 MB',
      'cloud.jpg could not be opened',
    ]);
    await expectGone(assets[3]);
  });

  test('it asks for nothing that would cost the EXIF', async () => {
    expect((await gallery.pick({ several: false })).pictures).toEqual([]);
    expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      quality: 1,
      maxWidth: 0,
      maxHeight: 0,
      assetRepresentationMode: isAndroid ? 'current' : 'compatible',
    });
  });

  test('a failure is not passed off as a cancellation', async () => {
    galleryAnswers({ errorCode: 'others' });
    await expect(gallery.pick({ several: true })).rejects.toThrow('Try again');
  });
});

describe('recognition', () => {
  /** The four quarters of an image, each as one of four greys. */
  const quartersOf = async image => {
    const greys = await image
      .resize(2, 2, { kernel: 'nearest' })
      .greyscale()
      .raw()
      .toBuffer();
    return [...greys].map(grey => Math.round(grey / 80));
  };
  const block = (boundingCenterY, ...lines) => ({
    blockFrame: { boundingCenterY },
    lines: lines.map(lineText => ({ lineText })),
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'a photo with EXIF orientation %i is read upright, from the top down',
    async orientation => {
      const raw = { width: 2, height: 2, channels: 1 };
      const photo = await sharp(Buffer.from([0, 80, 160, 240]), { raw })
        .resize(64, 64, { kernel: 'nearest' })
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      let seen;
      PhotoRecognizer.mockImplementation(async ({ uri }) => {
        // Only on iOS does the recogniser heed EXIF.
        seen = await quartersOf(sharp(uri, { autoOrient: !isAndroid }));
        return { blocks: [block(90, '22G1'), block(20, 'CSQU', '305438 3')] };
      });

      const { lines } = await recognition.readText(await pictureOf(photo));

      expect(seen).toEqual(await quartersOf(sharp(photo).autoOrient()));
      expect(lines).toEqual(['CSQU', '305438 3', '22G1']);
      expect(undisposedImages.size).toBe(0);
    },
  );

  test('a large photo is sent for reading as a small, upright copy, and a small one as it is', async () => {
    const raw = { width: 2, height: 2, channels: 1 };
    const small = await sharp(Buffer.from([0, 80, 160, 240]), { raw })
      .resize(3600, 900, { kernel: 'nearest', fit: 'fill' })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const large = Buffer.concat([small, Buffer.alloc(1_000_000)]);

    const { uri } = await recognition.copyForReading(await pictureOf(large));

    const copy = sharp(fileURLToPath(uri));
    expect(await copy.metadata()).toMatchObject({ width: 400, height: 1600 });
    expect(await quartersOf(copy)).toEqual(
      await quartersOf(sharp(small).autoOrient()),
    );
    expect(undisposedImages.size).toBe(0);
    expect(await recognition.copyForReading(await pictureOf(small))).toBeNull();
  });

  test('Android, which would leave a HEIC on its side, makes no copy of one', async () => {
    const create = { width: 8, height: 4, channels: 3, background: 'white' };
    const file = await sharp({ create })
      .heif({ compression: 'av1' })
      .toBuffer();
    const picture = await pictureOf(Buffer.concat([file, Buffer.alloc(1e6)]));

    const copy = await recognition.copyForReading(picture).catch(() => null);

    expect(copy === null).toBe(Platform.OS === 'android');
  });

  test('each code in a photo is given once, and a failed scan holds no memory', async () => {
    const create = { width: 8, height: 8, channels: 3, background: 'white' };
    const label = await pictureOf(await sharp({ create }).png().toBuffer());
    const code = { format: 'code-39', rawValue: 'A1' };
    scanCodesInImageAsync
      .mockResolvedValueOnce([code, { format: 'qr-code' }, code])
      .mockRejectedValueOnce(new Error('Out of memory'));

    expect(await recognition.readCodes(label)).toEqual([
      { symbology: 'linear', gs1: false, text: 'A1' },
    ]);
    await expect(recognition.readCodes(label)).rejects.toThrow();
    expect(undisposedImages.size).toBe(0);
  });
});

describe('documents', () => {
  const location = {
    uri: 'https://stowshot.example/api/report',
    headers: { Authorization: 'Bearer token' },
  };
  const REPORT = { headers: { etag: '"1"' }, body: '%PDF' };
  beforeEach(() =>
    intercept(({ headers }) =>
      headers.Authorization ? REPORT : { status: 401 },
    ),
  );
  const expectNoDownloads = () =>
    waitFor(() => expect(readdirSync(`${CACHES}/downloads`)).toEqual([]));

  test.each([
    ['can', REPORT.headers],
    ['cannot', {}],
  ])(
    'a download that breaks off and %s be resumed says so',
    async (_, headers) => {
      intercept(() => ({ ...REPORT, headers, breaksOff: true }));
      const onFailure = jest.fn();
      documents
        .download(location, 'R1.pdf')
        .catch(({ message }) => onFailure(message));

      await waitFor(() =>
        expect(onFailure).toHaveBeenCalledWith(
          expect.stringContaining('The server cannot be reached'),
        ),
      );
      await expectNoDownloads();
    },
  );

  test('a download that fills the phone blames the phone', async () => {
    intercept(() => {
      disk.isFull = true;
      return REPORT;
    });
    await expect(documents.download(location, 'R1.pdf')).rejects.toThrow(
      "This device's storage is full",
    );
    await expectNoDownloads();
  });

  test('a report is shared under its own name, and downloads leave nothing behind', async () => {
    const onProgress = jest.fn();
    const report = await documents.download(
      location,
      'PO 7/27 #1 100%.pdf',
      onProgress,
    );
    await documents.share(report);

    const [shared] = Share.open.mock.lastCall;
    const url = isAndroid ? shared.url : shared.urls[0];
    expect(fileURLToPath(url)).toMatch(/\/PO 7-27 #1 100%\.pdf$/);
    expect(contentOf(report)).toBe('%PDF');
    expect(onProgress).toHaveBeenCalledWith(0.5);

    documents.release(report);
    await expect(
      documents.download({ uri: location.uri }, 'R1.pdf'),
    ).rejects.toThrow('401');
    await expectNoDownloads();
  });

  test('a failed save is an error, and a cancelled one is not', async () => {
    const report = await documents.download(location, 'R1.pdf');
    writeDocuments
      .mockRejectedValueOnce(cancellation())
      .mockResolvedValueOnce([{ error: 'No space left' }]);

    await documents.save(report);
    await expect(documents.save(report)).rejects.toThrow('No space left');
  });

  test('an export is saved without a second copy, and leaves none behind', async () => {
    await documents.saveFromServer(location, 'R1 evidence.zip');
    expect(String(savedDocuments.get('R1 evidence.zip'))).toBe('%PDF');
    expect(copyFile).not.toHaveBeenCalled();
    await expectNoDownloads();
  });

  test('an erasure takes fetched pictures and forgotten downloads, and nothing that is in use', async () => {
    const open = await documents.download(location, 'R1.pdf');
    const folders = [
      `${CACHES}/image_cache/7`,
      `${CACHES}/downloads/old`,
      `${CACHES}/camera`,
    ];
    for (const folder of folders) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(`${folder}/door`, 'door');
    }

    await device.photoCache.keepOnly(new Set());

    expect(Disk.emptyUrlCache).toHaveBeenCalled();
    await expectGone({ uri: `file://${folders[1]}/door` });
    expect([readdirSync(folders[0]), readdirSync(folders[2])]).toEqual([
      [],
      ['door'],
    ]);
    expect(contentOf(open)).toBe('%PDF');
    documents.release(open);
  });

  test('clearing the cache takes reports, shown photos and temporary pictures, and no photo that waits', async () => {
    const report = await documents.download(location, 'R1.pdf');
    const [shown, temporary] = [`${CACHES}/images/7`, `${TEMPORARY}/camera`];
    for (const folder of [shown, temporary]) {
      mkdirSync(folder, { recursive: true });
      writeFileSync(`${folder}/door`, 'door');
    }
    writeFileSync(`${shown}/Cache.db`, 'index');
    await photoFiles.keep(await pictureOf('seal'), 'waiting');

    await device.photoCache.clear();

    expect(Disk.emptyUrlCache).toHaveBeenCalled();
    await expectGone(report);
    expect([readdirSync(shown), readdirSync(temporary)]).toEqual([
      ['Cache.db'],
      [],
    ]);
    expect(contentOf(await photoFiles.open('waiting'))).toBe('seal');
  });

  test('a chosen list is read from where the picker says, and cancelling is no error', async () => {
    const { uri } = await pictureOf('R1;');
    pick.mockResolvedValueOnce([
      { uri, name: 'week 2.csv', size: 3, type: 'text/csv' },
    ]);

    const [file] = await documents.pickList();
    expect(file).toMatchObject({ name: 'week 2.csv', size: 3 });
    expect(String(Buffer.from(await file.arrayBuffer()))).toBe('R1;');
    expect(await documents.pickList()).toEqual([]);
  });
});

test('the phone is connected while it is on any network, and asks no third party', async () => {
  const onChange = jest.fn();
  const expectConnected = connected =>
    waitFor(() => expect(onChange).toHaveBeenLastCalledWith(connected));

  const stop = network.watch(onChange);
  await expectConnected(true);

  goOffline();
  await expectConnected(false);

  // A warehouse network that reaches the server, but not the Internet.
  changeConnection({ type: 'wifi', isConnected: true });
  await expectConnected(true);

  await settle();
  stop();
  expect(requests).toEqual([]);
});

test('the keychain holds the sign-in until it is taken out', async () => {
  expect(await secrets.loadRefreshToken()).toBeNull();
  await secrets.saveRefreshToken('token');
  expect(await secrets.loadRefreshToken()).toBe('token');
  await secrets.saveRefreshToken(null);
  expect(await secrets.loadRefreshToken()).toBeNull();
});

test('a lock is held by one at a time, passes on after a failure, and holds up no other', async () => {
  const log = [];
  let fail;
  const first = device.windows.withLock(
    'a',
    () => new Promise((_, reject) => (fail = reject)),
  );
  const second = device.windows.withLock('a', async () => log.push('a'));
  await device.windows.withLock('b', async () => log.push('b'));

  fail(new Error('Refused'));
  await expect(first).rejects.toThrow('Refused');
  await second;
  expect(log).toEqual(['b', 'a']);
});
