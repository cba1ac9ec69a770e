import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

import { bearerOf, send } from '../support/http';
import {
  createOrganisation,
  plainPicture,
  refusalOf,
} from '../support/organisation';
import { readPdf } from '../support/read-pdf';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);
const org = await createOrganisation(server);
const { admin } = org;
const viewer = bearerOf(org.viewer);

const setLogo = async picture =>
  admin.call('setLogo', { image: new Blob([await picture.toBuffer()]) });
const download = ({ logoId }) =>
  send(server, 'getLogo', { id: logoId }, viewer);

/** Two bars, 300 by 100 together, far from the edges of a transparent picture. */
const bars = (left, right = left, over = '') =>
  sharp(
    Buffer.from(
      `<svg width="900" height="900"><path fill="${left}" d="M300 400h100v100h-100z"/><path fill="${right}" d="M500 400h100v100h-100z"/>${over}</svg>`,
    ),
  );

test.each([
  ['dark ink on a clear ground stands on white', bars('navy').png(), 300, 255],
  [
    'white ink on a clear ground gets a dark plate',
    bars('white').png(),
    356,
    17,
  ],
  [
    'white and red ink get the dark plate too',
    bars('white', 'red').png(),
    356,
    17,
  ],
  [
    'navy and white ink get a grey plate',
    bars('navy', 'white').png(),
    356,
    138,
  ],
  [
    'so does a little white beside much navy',
    bars('navy', 'navy', '<path fill="white" d="M410 400h20v20h-20z"/>').png(),
    356,
    138,
  ],
  [
    'so does a little navy beside much white',
    bars('white', 'white', '<path fill="navy" d="M410 400h20v20h-20z"/>').png(),
    356,
    138,
  ],
  [
    'with grey ink as well, the plate is lighter',
    bars('navy', 'white', '<path fill="#666" d="M410 400h20v99h-20z"/>').png(),
    356,
    176,
  ],
  [
    'white within navy needs no plate',
    bars('navy', 'navy', '<path fill="white" d="M310 410h80v80h-80z"/>').png(),
    300,
    255,
  ],
  [
    'nor does a white fringe',
    bars('navy', 'navy', '<path fill="white" d="M400 400h2v100h-2z"/>').png(),
    300,
    255,
  ],
  [
    'a white rule under navy letters gets a plate',
    bars('navy', 'navy', '<path fill="white" d="M300 510h300v2h-300z"/>').png(),
    356,
    138,
  ],
  [
    'so do navy and white that fill a picture without margins',
    sharp(
      Buffer.from(
        '<svg width="300" height="100"><path fill="navy" d="M0 0h130v100h-130z"/><path fill="white" d="M170 0h130v100h-130z"/></svg>',
      ),
    ).png(),
    356,
    138,
  ],
  [
    'a white badge is its own ground',
    bars(
      'none',
      'none',
      '<rect fill="white" width="900" height="900" rx="90"/><path d="M300 400h100v100h-100zM500 400h100v100h-100z"/>',
    ).png(),
    300,
    255,
  ],
  [
    'a fringe all round needs no plate',
    bars(
      'none',
      'none',
      '<path fill="navy" stroke="white" stroke-width="2" d="M299 400h102v100h-102zM499 400h102v100h-102z"/>',
    ).png(),
    300,
    255,
  ],
  ['16-bit grey', bars('black').toColourspace('grey16').png(), 300, 255],
  [
    'white margins',
    bars('navy').flatten({ background: 'white' }).webp({ lossless: true }),
    300,
    255,
  ],
])(
  'a logo loses its margins and stays visible: %s',
  async (_, picture, width, ground) => {
    const response = await download(await setLogo(picture));
    const { data, info } = await sharp(await response.arrayBuffer())
      .extractChannel('red')
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info.width).toBe(width);
    expect(data[data.length / 2 + width / 2]).toBe(ground);
  },
);

test('a file that is no logo is refused, and the old logo stays', async () => {
  const { logoId } = await setLogo(plainPicture().toColourspace('cmyk').jpeg());
  const svg = new Blob(['<svg xmlns="http://www.w3.org/2000/svg"/>']);
  expect((await refusalOf(admin.call('setLogo', { image: svg }))).status).toBe(
    415,
  );
  for (const picture of [plainPicture(1, 1), plainPicture(9000, 20)])
    expect((await refusalOf(setLogo(picture.png()))).detail).toContain(
      'too small or narrow',
    );
  for (const picture of [bars('none'), plainPicture(64, 48, 'white')])
    expect((await refusalOf(setLogo(picture.png()))).detail).toContain('blank');
  expect(await admin.call('getOrganisation', {})).toMatchObject({ logoId });
});

test('reports carry the logo in its own shape, clear of a long title, until it is removed', async () => {
  const template = await admin.call('createTemplate', {
    name: 'Claim',
    header: 'A long title '.repeat(6),
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  });
  const order = { templateId: template.id, shipmentId: (await org.draft()).id };
  async function pageOne() {
    const { id } = await admin.call('generateReport', order);
    const response = await send(server, 'getReportPdf', { id }, viewer);
    return (await readPdf(await response.arrayBuffer(), { withImages: true }))
      .pages[0];
  }

  let organisation;
  for (const [width, height] of [
    [1600, 200],
    [300, 900],
  ]) {
    organisation = await setLogo(plainPicture(width, height).png());
    const { images, pieces } = await pageOne();
    const [logo] = images;
    expect(logo.width / logo.height).toBeCloseTo(width / height);
    const title = pieces.filter(({ text }) => text.includes('title'));
    expect(title).not.toEqual([]);
    for (const line of title) expect(line.x + line.width).toBeLessThan(logo.x);
  }

  expect((await admin.call('removeLogo', {})).logoId).toBeNull();
  expect((await download(organisation)).status).toBe(404);
  expect((await pageOne()).images).toEqual([]);
});
