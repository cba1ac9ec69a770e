export interface PictureSize {
  /** In pixels. A smaller picture is never enlarged. */
  longestSide: number;
  /** Of the JPEG, from 0 to 1. */
  quality: number;
}

/** The camera's Standard size: about 1 MB, and more pixels than the reader looks at. */
export const STANDARD_PHOTO: PictureSize = { longestSide: 2560, quality: 0.85 };

/** What AI fill sends of a photo that the server lacks: little more than a second at 1 Mbit/s. */
export const READING_COPY: PictureSize = { longestSide: 1600, quality: 0.65 };

/** The longest side of the copy that viewers show. */
export const PREVIEW_SIDE = 1600;

/** A file of up to this size is sent for reading as it is. */
export const LIGHT_FILE_BYTES = 200_000;

interface Sides {
  width: number;
  height: number;
}

export function shrunkTo({ width, height }: Sides, longestSide: number): Sides {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const shrunk = (side: number): number => Math.round(side * scale) || 1;
  return { width: shrunk(width), height: shrunk(height) };
}
