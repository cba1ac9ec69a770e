// Whether an image runs to its end. Decoders pass half a file without complaint. Data after the end is fine.
import type { PhotoFormat } from '@stowshot/data';

interface WholeCheck {
  isWhole(bytes: Buffer): boolean;
  /** A shortcut that needs only the file's two ends, which must not overlap. False means that it cannot tell. */
  isPlainlyWhole?(head: Buffer, tail: Buffer): boolean;
}

const JPEG_END = Buffer.of(0xff, 0xd9);
const JPEG_SCAN = 0xda;

/**
 * Where the image data begins, or Infinity. Segments are skipped by their length, so an embedded thumbnail is not
 * taken for the photo. Image data escapes each 0xFF, so an end marker after this place is a real one.
 */
function startOfJpegData(bytes: Buffer): number {
  let at = bytes.indexOf(0xff, 2);
  while (at >= 0 && at + 4 <= bytes.length) {
    const marker = bytes.readUInt8(at + 1);
    if (marker === JPEG_SCAN) return at;
    // The others are padding, or stand alone.
    const hasLength =
      marker >= 0xc0 && marker !== 0xff && (marker < 0xd0 || marker > 0xd9);
    const skip = hasLength ? 2 + bytes.readUInt16BE(at + 2) : 1;
    at = bytes.indexOf(0xff, at + skip);
  }
  return Infinity;
}

function isWholePng(bytes: Buffer): boolean {
  for (let at = 8; at + 12 <= bytes.length; at += 12 + bytes.readUInt32BE(at))
    if (bytes.toString('latin1', at + 4, at + 8) === 'IEND') return true;
  return false;
}

/** The pixels are in the box named mdat. */
function isWholeHeic(bytes: Buffer): boolean {
  for (let at = 0; at + 16 <= bytes.length;) {
    const stated = bytes.readUInt32BE(at);
    // 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    const size =
      stated === 1
        ? Number(bytes.readBigUInt64BE(at + 8))
        : stated || bytes.length - at;
    if (size < 8 || at + size > bytes.length) return false;
    if (bytes.toString('latin1', at + 4, at + 8) === 'mdat') return true;
    at += size;
  }
  return false;
}

export const WHOLE_CHECKS: Record<PhotoFormat['mediaType'], WholeCheck> = {
  'image/jpeg': {
    isWhole: bytes => bytes.lastIndexOf(JPEG_END) > startOfJpegData(bytes),
    isPlainlyWhole: (head, tail) =>
      startOfJpegData(head) < head.length && tail.includes(JPEG_END),
  },
  'image/png': { isWhole: isWholePng },
  'image/webp': { isWhole: bytes => bytes.readUInt32LE(4) + 8 <= bytes.length },
  'image/heic': { isWhole: isWholeHeic },
};
