import type { NumberKind, Reading, ScannedCode } from '@stowshot/data';

import type { Picture } from './pictures';

export interface RecognisedText {
  /** In reading order. */
  lines: string[];
  /** The reader stopped at its time limit, so the picture may hold more. */
  cutShort?: boolean;
}

/** Reads a picture on the device itself, so that it works without a connection. */
export interface Recognition {
  /** Downloads what reading needs, so that its first use can be offline. Absent on a phone, where the app holds it all. */
  prepare?(): Promise<void>;
  readText(picture: Picture): Promise<RecognisedText>;
  /** Whole numbers, with their places. A phone finds only container numbers. */
  readNumbers(picture: Picture, kinds: readonly NumberKind[]): Promise<Reading>;
  /** Each QR, Data Matrix, PDF417, Code 128, Code 39, EAN-13 and ITF code. */
  readCodes(picture: Picture): Promise<ScannedCode[]>;
  /**
   * A small, upright JPEG of the whole picture for the server to read, or null if the file is small already. It rejects
   * a file that this device cannot decode. Release the copy when done with it.
   */
  copyForReading(picture: Picture): Promise<Picture | null>;
}
