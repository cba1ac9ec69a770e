import type { PhotoLocation } from '../model/location';
import type { Organisation } from '../model/organisation';
import type { Photo } from '../model/photo';
import {
  type JudgedTime,
  judgeTime,
  type TimeClaim,
  undoubted,
} from './claimed-time';
import { locationToStore } from './location';

export type Circumstances = JudgedTime &
  Pick<Photo, 'imported' | 'receivedAt' | 'location'>;

/** When and where a photo that has just arrived was taken. `fileTime` is the time in a gallery file's own EXIF. */
export function circumstancesOf(
  sent: TimeClaim & Partial<PhotoLocation> & Pick<Photo, 'origin'>,
  organisation: Pick<Organisation, 'recordLocation'>,
  fileTime: string | null,
): Circumstances {
  const receivedAt = new Date().toISOString();
  return {
    ...(fileTime ? undoubted(fileTime) : judgeTime(sent, receivedAt)),
    imported: sent.origin === 'gallery' && !fileTime,
    receivedAt,
    location: locationToStore(sent, organisation),
  };
}
