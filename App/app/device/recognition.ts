import type { Picture } from './pictures';

/** Reads a picture on the device itself, so that it works without a connection. */
export interface Recognition {
  /** Downloads what reading needs, so that its first use can be offline. Absent on a phone, where the app holds it all. */
  prepare?(): Promise<void>;
  /** Lines of text, in reading order. */
  readText(picture: Picture): Promise<string[]>;
  /** The content of each QR, Data Matrix, PDF417, Code 128, Code 39, EAN-13 and ITF code. */
  readCodes(picture: Picture): Promise<string[]>;
}
