import readExif from 'exif-reader';

import { instantOfClock } from '../../utils/wall-clock';

function readPhotoFields(exif: Buffer): ReturnType<typeof readExif>['Photo'] {
  try {
    return readExif(exif).Photo;
  } catch {
    // Broken metadata is no reason to refuse the picture.
    return undefined;
  }
}

/** When the camera says that it took the photo, or null. A camera that names no offset is taken to be in `timeZone`. */
export function exifTime(exif: Buffer, timeZone: string): string | null {
  const { DateTimeOriginal: shown, OffsetTimeOriginal: offset } =
    readPhotoFields(exif) ?? {};
  // A camera whose clock was never set writes zeros, or 1970.
  const year = shown instanceof Date ? shown.getUTCFullYear() : 0;
  if (!shown || !(year > 1970 && year < 2999)) return null;

  // The library labels the camera's local time as UTC.
  const exact = Date.parse(shown.toISOString().replace('Z', String(offset)));
  return /^[+-]\d\d:\d\d$/.test(String(offset)) && !Number.isNaN(exact)
    ? new Date(exact).toISOString()
    : instantOfClock(shown.getTime(), timeZone);
}
