/** A kind of file that is accepted as a photo. */
export interface ImageFormat {
  mediaType: string;
  extension: string;
  /** Matches the file's first bytes, read as Latin-1. */
  signature: RegExp;
  /** Whether the image runs to its end. Decoders pass half a file without complaint. Data after it is fine. */
  isWhole(bytes: Buffer): boolean;
  /** Whether the file's two ends, which do not overlap, are enough to show that. */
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

const FORMATS: ImageFormat[] = [
  {
    mediaType: 'image/jpeg',
    extension: '.jpg',
    signature: /^\xff\xd8\xff/,
    isWhole: bytes => bytes.lastIndexOf(JPEG_END) > startOfJpegData(bytes),
    isPlainlyWhole: (head, tail) =>
      startOfJpegData(head) < head.length && tail.includes(JPEG_END),
  },
  {
    mediaType: 'image/png',
    extension: '.png',
    signature: /^\x89PNG\r\n/,
    isWhole: isWholePng,
  },
  {
    mediaType: 'image/webp',
    extension: '.webp',
    signature: /^RIFF.{4}WEBP/s,
    isWhole: bytes => bytes.readUInt32LE(4) + 8 <= bytes.length,
  },
  {
    mediaType: 'image/heic',
    extension: '.heic',
    signature: /^.{4}ftyp(.{4})*?(heic|heix|hevc|hevx)/s,
    isWhole: isWholeHeic,
  },
];

/** Judged by content; a file's name and declared type count for nothing. */
export function formatOf(bytes: Buffer): ImageFormat | undefined {
  const start = bytes.toString('latin1', 0, 48);
  return FORMATS.find(({ signature }) => signature.test(start));
}
