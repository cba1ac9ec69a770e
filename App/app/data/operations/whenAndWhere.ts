import type { CallInput, PhotoLocation, TimeClaim } from '@stowshot/data';

import type { Courier } from '../operation/courier';
import type { Upload } from '../operation/upload';

type Fields = Pick<
  CallInput<'uploadPhoto'>,
  keyof TimeClaim | keyof PhotoLocation | 'placeAt'
>;

/** The fields of an upload that give its photo's time and location. */
export async function whenAndWhere(
  upload: Upload,
  { claimOf }: Courier,
): Promise<Fields> {
  const { placeAt, placeBasis, location } = upload;
  const { takenAt, notBefore, clockDoubtful } = await claimOf(upload);
  const place = placeAt
    ? await claimOf({ madeAt: placeAt, basis: placeBasis })
    : undefined;
  return {
    takenAt,
    notBefore,
    clockDoubtful: clockDoubtful ? 'true' : undefined,
    placeAt: place?.clockDoubtful ? undefined : place?.takenAt,
    latitude: location?.latitude.toString(),
    longitude: location?.longitude.toString(),
    accuracy: location?.accuracy.toString(),
  };
}
