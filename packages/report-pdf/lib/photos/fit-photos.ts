import type { Photo } from '@stowshot/data';

import type { PlacedPhoto } from '../layout/paginate';

/** In pixels along a photo's longer edge: what its frame can show, and what will do if more would mean a wait. */
export interface WantedEdge {
  best: number;
  least: number;
}

/**
 * Gives the smallest stored JPEG of a photo that has such an edge, or else the largest.
 * It must be upright. Null says that the photo is beyond reading, which must not cost the report of the others.
 */
export type LoadPhoto = (
  photo: Photo,
  longEdge: WantedEdge,
) => Promise<Buffer | null>;

/** Up to sixty photos share this many bytes, which leaves their report under 10 MB and so small enough to mail. */
const MAILABLE = { photos: 60, bytes: 9_000_000 };
/** A mailable report is sharp enough to zoom into. A longer one settles for what a screen and an office printer show. */
const DOTS_PER_INCH = { mailable: 300, long: 170 };
/** Still clean on paper. A copy of 800 pixels gives this much wherever photos stand side by side. */
const LEAST_DOTS_PER_INCH = 150;
/**
 * Encoding takes longer than all the rest of a report, so a stored copy is used as it is unless it is heavy for
 * its frame. A JPEG takes about a quarter of a byte for each pixel, so this admits one that is twice too wide.
 */
const TOLERATED_BYTES_PER_PIXEL = 1.5;
const JPEG_QUALITY = 75;
const READ_AHEAD = 8;

async function shrink(
  stored: Buffer,
  longEdge: number,
  byteLimit: number,
): Promise<Buffer> {
  // sharp is loaded only here, since many reports shrink nothing and start sooner without it.
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(stored).metadata();
  let edge = Math.max(width, height);
  let jpeg = stored;
  do {
    // Bytes go roughly with area; aiming a little low usually spares a second try.
    const scale = Math.min(1, 0.95 * Math.sqrt(byteLimit / jpeg.length));
    edge = Math.min(longEdge, Math.floor(edge * scale));
    jpeg = await sharp(stored)
      .resize(edge, edge, { fit: 'inside' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } while (jpeg.length > byteLimit);
  return jpeg;
}

/**
 * Hands out each photo as a JPEG sized for its place. They must be asked for in order:
 * the next few are loaded meanwhile, and none is kept.
 */
export function photoFeed(
  places: readonly PlacedPhoto[],
  loadPhoto: LoadPhoto,
): (place: PlacedPhoto) => Promise<Buffer | null> {
  const isMailable = places.length <= MAILABLE.photos;
  const pixelsPerPoint = DOTS_PER_INCH[isMailable ? 'mailable' : 'long'] / 72;
  const byteLimit = MAILABLE.bytes / Math.min(places.length, MAILABLE.photos);

  const load = async ({
    photo,
    width,
    height,
  }: PlacedPhoto): Promise<Buffer | null> => {
    const points = Math.max(width, height);
    const best = Math.ceil(points * pixelsPerPoint);
    const least = Math.ceil((points * LEAST_DOTS_PER_INCH) / 72);
    const stored = await loadPhoto(photo, { best, least });
    const tolerated =
      width * height * pixelsPerPoint ** 2 * TOLERATED_BYTES_PER_PIXEL;
    return stored && stored.length > Math.min(tolerated, byteLimit)
      ? shrink(stored, best, byteLimit)
      : stored;
  };

  const loading = new Map<PlacedPhoto, Promise<Buffer | null>>();
  let started = 0;
  return place => {
    const room = READ_AHEAD - loading.size;
    for (const next of places.slice(started, started + room)) {
      const jpeg = load(next);
      // A failure is reported when its photo's turn comes, and must not count as unhandled until then.
      jpeg.catch(() => undefined);
      loading.set(next, jpeg);
      started++;
    }
    const jpeg = loading.get(place) ?? load(place);
    loading.delete(place);
    return jpeg;
  };
}
