import ExifReader from 'exifreader';

import { instantOfClock } from '@stowshot/data';

/** EXIF is a TIFF file. Cameras differ in what they put before it: "Exif", a JPEG marker, both or nothing. */
const TIFF_START = /II\*\0|MM\0\*/;
/** The standard asks for colons throughout, but some programs write dashes, slashes or a T. */
const CLOCK = /^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d)\D(\d\d)\D(\d\d).*/s;

function readFields(exif: Buffer): ExifReader.ExpandedTags['exif'] {
  const start = exif.toString('latin1', 0, 64).search(TIFF_START);
  try {
    return ExifReader.load(exif.subarray(start), {
      expanded: true,
      includeTags: { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'] },
    }).exif;
  } catch {
    // Broken metadata is no reason to refuse the picture.
    return undefined;
  }
}

/** When the camera says that it took the photo, or null. A camera that names no offset is taken to be in `timeZone`. */
export function exifTime(exif: Buffer, timeZone: string): string | null {
  const fields = readFields(exif);
  const written = String(fields?.DateTimeOriginal?.value[0]).trim();
  const offset = String(fields?.OffsetTimeOriginal?.value[0]).trim();
  const shown = written.replace(CLOCK, '$1-$2-$3T$4:$5:$6');

  // A camera whose clock was never set writes zeros, or 1970.
  const clock = new Date(`${shown}Z`);
  const year = clock.getUTCFullYear();
  if (!(year > 1970 && year < 2999) || clock.toISOString() !== `${shown}.000Z`)
    return null;

  const exact = Date.parse(shown + offset);
  return /^[+-]\d\d:\d\d$/.test(offset) && !Number.isNaN(exact)
    ? new Date(exact).toISOString()
    : instantOfClock(shown, timeZone);
}
