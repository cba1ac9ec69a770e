import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';

export const PHOTO_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
];

/** Why a file chosen from the gallery cannot join a shipment, or null if it can. */
export function pickedFileError(
  name: string,
  bytes: number,
  type: string,
): string | null {
  if (bytes > LIMITS.photoBytes)
    return i18n.t('{name} is larger than {megabytes} MB', {
      name,
      megabytes: LIMITS.photoBytes / 2 ** 20,
    });
  if (!PHOTO_TYPES.includes(type))
    return i18n.t('{name} is not a JPEG, PNG, WebP or HEIC photo', { name });
  return null;
}
