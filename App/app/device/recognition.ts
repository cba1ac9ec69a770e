import type { Picture } from './pictures';

/** Reads a picture on the device itself, so that it works without a connection. */
export interface Recognition {
  /** Lines of text, in reading order. */
  readText(picture: Picture): Promise<string[]>;
  /** The content of each QR, Data Matrix, Code 128 and Code 39 code. */
  readCodes(picture: Picture): Promise<string[]>;
}
