// The four formats that Stowshot accepts, in one table, so that the server, a browser and a phone judge a file alike.

/** Each signature matches a file's first bytes, read as Latin-1. */
const FORMATS = [
  { mediaType: 'image/jpeg', extension: '.jpg', signature: /^\xff\xd8\xff/ },
  { mediaType: 'image/png', extension: '.png', signature: /^\x89PNG\r\n/ },
  { mediaType: 'image/webp', extension: '.webp', signature: /^RIFF.{4}WEBP/s },
  {
    mediaType: 'image/heic',
    extension: '.heic',
    signature: /^.{4}ftyp(.{4})*?(heic|heix|hevc|hevx)/s,
  },
] as const;

export type PhotoFormat = (typeof FORMATS)[number];

/** How much of a file's start `photoFormatOf` needs. */
export const SIGNATURE_BYTES = 48;

/** Judged by content; a file's name and declared type count for nothing. */
export function photoFormatOf(bytes: Uint8Array): PhotoFormat | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return FORMATS.find(({ signature }) => signature.test(start));
}
