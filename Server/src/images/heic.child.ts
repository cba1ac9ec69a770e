import { crc32, deflateSync } from 'node:zlib';

import sharp, { type Sharp } from 'sharp';

import { serveParent } from '../child-process';
import { type Edit, type HeicPicture, openHeic } from './libheif';

interface Rgb {
  width: number;
  height: number;
  data: Buffer;
}

const DISPLAY_P3_PRIMARIES = 12;
/** The signature and the first chunk. */
const PNG_HEAD_BYTES = 33;

sharp.cache(false);
sharp.concurrency(1);

const open = ({ data, width, height }: Rgb): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });

/** Each tile is shrunk as soon as it is decoded, so a large picture is never in memory whole. */
async function joinTiles(picture: HeicPicture, longEdge: number): Promise<Rgb> {
  const scale = Math.min(1, longEdge / Math.max(picture.width, picture.height));
  const scaled = (length: number): number => Math.round(length * scale);
  const [width, height] = [scaled(picture.width), scaled(picture.height)];
  const data = Buffer.alloc(width * height * 3);

  for (const tile of picture.tiles) {
    const right = Math.min(tile.left + tile.width, picture.width);
    const bottom = Math.min(tile.top + tile.height, picture.height);
    const [x, y] = [scaled(tile.left), scaled(tile.top)];
    const [across, down] = [scaled(right) - x, scaled(bottom) - y];
    if (across <= 0 || down <= 0) continue;

    const part = await sharp(tile.data, {
      raw: { width: tile.rowBytes / 4, height: tile.height, channels: 4 },
    })
      .extract({
        left: 0,
        top: 0,
        width: right - tile.left,
        height: bottom - tile.top,
      })
      .resize(across, down, { fit: 'fill' })
      .flatten({ background: 'white' })
      .toBuffer();
    for (let row = 0; row < down; row++) {
      const start = row * across * 3;
      part.copy(data, ((y + row) * width + x) * 3, start, start + across * 3);
    }
  }
  return { width, height, data };
}

function edited(picture: Rgb, edit: Edit): Sharp {
  const image = open(picture);
  if (edit.kind === 'turn') return image.rotate(edit.clockwise);
  if (edit.kind === 'mirror')
    return edit.sideways ? image.flop() : image.flip();
  const left = Math.round(edit.left * picture.width);
  const top = Math.round(edit.top * picture.height);
  return image.extract({
    left,
    top,
    width: Math.round(edit.right * picture.width) - left,
    height: Math.round(edit.bottom * picture.height) - top,
  });
}

async function profileOf({
  icc,
  primaries,
}: HeicPicture): Promise<Buffer | null> {
  if (icc || primaries !== DISPLAY_P3_PRIMARIES) return icc;
  // sharp hands out its own profiles only inside an image.
  const dot = open({ width: 1, height: 1, data: Buffer.alloc(3) });
  const png = await dot.withIccProfile('p3').png().toBuffer();
  return (await sharp(png).metadata()).icc ?? null;
}

/** Says which colours a PNG's values stand for. sharp can attach a profile only by converting the values too. */
function withProfile(png: Buffer, icc: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(icc)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEAD_BYTES),
    chunk,
    png.subarray(PNG_HEAD_BYTES),
  ]);
}

async function toPng(file: Uint8Array, longEdge: number): Promise<Buffer> {
  const stored = openHeic(file);
  let picture = await joinTiles(stored, longEdge);
  for (const edit of stored.edits) {
    const { data, info } = await edited(picture, edit).toBuffer({
      resolveWithObject: true,
    });
    picture = { ...info, data };
  }
  const png = await open(picture).png({ compressionLevel: 0 }).toBuffer();
  const icc = await profileOf(stored);
  return icc ? withProfile(png, icc) : png;
}

const calls = {
  /** Upright, no longer than `longEdge`, and with the file's colour profile. Null for a file that cannot be decoded. */
  toPng: (file: Uint8Array, longEdge: number): Promise<Buffer | null> =>
    toPng(file, longEdge).catch(() => null),
};

export type HeicCalls = typeof calls;

serveParent(calls);
