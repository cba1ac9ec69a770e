import sharp from 'sharp';

import type { Photo } from '@stowshot/data';

import type { PlacedPhoto } from '../layout/paginate';

/**
 * Gives the smallest stored JPEG of a photo whose longer edge has this many pixels, or else the largest.
 * It must be upright. Null says that the photo is beyond reading, which must not cost the report of the others.
 */
export type LoadPhoto = (
  photo: Photo,
  longEdge: number,
) => Promise<Buffer | null>;

/** Up to sixty photos share this many bytes, which leaves their report under 10 MB and so small enough to mail. */
const MAILABLE = { photos: 60, bytes: 9_000_000 };
/** A mailable report is sharp enough to zoom into. A longer one settles for what a screen and an office printer show. */
const DOTS_PER_INCH = { mailable: 300, long: 170 };
/** Encoding takes longer than all the rest of a report, so a copy up to this many times too wide is used as it is. */
const TOLERATED_EXCESS = 2.5;
const JPEG_QUALITY = 75;
const READ_AHEAD = 8;

async function fitJpeg(
  stored: Buffer,
  longEdge: number,
  byteLimit: number,
): Promise<Buffer> {
  const { width, height } = await sharp(stored).metadata();
  const storedEdge = Math.max(width, height);
  if (stored.length <= byteLimit && storedEdge <= longEdge * TOLERATED_EXCESS)
    return stored;

  for (let edge = Math.min(longEdge, storedEdge); ;) {
    const jpeg = await sharp(stored)
      .resize(edge, edge, { fit: 'inside' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    if (jpeg.length <= byteLimit) return jpeg;
    // Bytes go roughly with area; aiming a little low usually spares a third try.
    edge = Math.floor(0.95 * edge * Math.sqrt(byteLimit / jpeg.length));
  }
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
    const longEdge = Math.ceil(Math.max(width, height) * pixelsPerPoint);
    const stored = await loadPhoto(photo, longEdge);
    return stored && fitJpeg(stored, longEdge, byteLimit);
  };

  const loading = new Map<PlacedPhoto, Promise<Buffer | null>>();
  let started = 0;
  return place => {
    for (const next of places.slice(
      started,
      started + READ_AHEAD - loading.size,
    )) {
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
