import type { ByteRange, FileLocation, ImageFile } from '@stowshot/data';

/** An image on this device: a file address on a phone, an object URL in a browser. */
export interface Picture {
  uri: string;
}

/** The durable home of photos that the server has not confirmed. Only names are stored: an iOS update moves the folder. */
export interface PhotoFiles {
  /** Resolves once the picture would outlive a crash, and rejects if it cannot be kept. Its `uri` is spent afterwards. */
  keep(picture: Picture, name: string): Promise<void>;
  /** Includes a photo that a crash caught in mid-save, if it is whole. Not to be called during a `keep`. */
  list(): Promise<string[]>;
  /** Null if there is no such file. Release the picture when done with it. */
  open(name: string): Promise<Picture | null>;
  /**
   * As `open`, but a copy the size of a tile. It may reject once `unwanted` aborts. Absent on a phone, which
   * shrinks an image while decoding it.
   */
  openThumb?(name: string, unwanted: AbortSignal): Promise<Picture | null>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** Frees the memory or temporary file behind a picture. It never touches a kept file. */
  release(picture: Picture): void;
  read(picture: Picture): Promise<Uint8Array>;
  sha256(picture: Picture): Promise<string>;
  /** In bytes. */
  sizeOf(picture: Picture): Promise<number>;
  /** The whole file, or only these bytes of it. */
  forUpload(picture: Picture, range?: ByteRange): Promise<ImageFile>;
}

/** The device's copies of photos that the server has, for showing them offline. It drops them as it sees fit. */
export interface PhotoCache {
  /** Fetches one in the background. A photo that is shown gets there by itself. */
  add(location: FileLocation): void;
  /** Removes them all, and on a phone every download and temporary picture too. Kept photos stay. */
  clear(): Promise<void>;
  /**
   * Removes the copies of all other photos, and downloads that nothing has open. A phone cannot tell its copies apart,
   * and removes them all. It is safe while someone works, since no temporary picture is touched.
   */
  keepOnly(photoIds: ReadonlySet<string>): Promise<void>;
}
