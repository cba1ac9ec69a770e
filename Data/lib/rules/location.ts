import { i18n } from '../language/i18n';
import type { PhotoLocation } from '../model/location';
import type { Organisation } from '../model/organisation';
import { ProblemError } from '../problems';

/** What is kept of the location that came with an upload. */
export function locationToStore(
  { latitude, longitude, accuracy }: Partial<PhotoLocation>,
  { recordLocation }: Pick<Organisation, 'recordLocation'>,
): PhotoLocation | null {
  if (!recordLocation || (latitude ?? longitude ?? accuracy) === undefined)
    return null;
  if (
    latitude === undefined ||
    longitude === undefined ||
    accuracy === undefined
  )
    throw new ProblemError('invalid', {
      detail: i18n.t('Send latitude, longitude and accuracy together'),
    });
  return { latitude, longitude, accuracy };
}

/** "51.94961, 4.14530 (±12 m)". Any map's search box takes the two numbers as they stand. */
export function describeLocation({
  latitude,
  longitude,
  accuracy,
}: PhotoLocation): string {
  // Five decimals are good to about a metre.
  const metres = Math.max(1, Math.ceil(accuracy));
  // eslint-disable-next-line lingui/no-unlocalized-strings -- figures and a unit
  return `${latitude.toFixed(5)}, ${longitude.toFixed(5)} (±${metres} m)`;
}
