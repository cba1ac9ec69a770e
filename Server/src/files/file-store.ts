import type { Readable } from 'node:stream';

/** A file on this machine's disk that is not in the store yet. */
export interface StagedFile {
  path: string;
  sizeBytes: number;
  /**
   * Puts it in the store, whole or not at all, and only once `allowed` has resolved. When this resolves, it
   * survives a power cut.
   */
  keep(key: string, allowed?: Promise<unknown>): Promise<void>;
  /** Does nothing once the file is kept. */
  discard(): Promise<void>;
}

export interface OpenedFile {
  stream: Readable;
  sizeBytes: number;
}

/** Holds photos and reports. Keys are made by the server and start with the organisation's id. */
export interface FileStore {
  /** If the source fails, nothing is left behind. */
  stage(source: AsyncIterable<Uint8Array> | Uint8Array): Promise<StagedFile>;
  /** Null if there is no such file. */
  open(key: string): Promise<OpenedFile | null>;
  has(key: string): Promise<boolean>;
  /** In bytes, and 0 if there is no such file. */
  sizeOf(key: string): Promise<number>;
  /** Where a file lies, if the store is on this machine's disk. */
  pathOf?(key: string): string;
  /** Every key, in no particular order. */
  list(): AsyncIterable<string>;
  /** Removes files in the given order. One that is already gone is no fault. */
  remove(keys: readonly string[]): Promise<void>;
  /**
   * Deletes a file for good, with any earlier versions. A key that ends in a dot stands for all that begin so. False if
   * the store refuses, as under Object Lock.
   */
  purge(key: string): Promise<boolean>;
  /** Removes staged files that a crash left behind, and that have rested for so long. By default, a day. */
  sweep(seconds?: number): Promise<void>;
  /** Fails if the store is out of reach, or nothing can be staged. */
  check(): Promise<void>;
}

/** Null if there is no such file. */
export async function readWhole(
  files: FileStore,
  key: string,
): Promise<Buffer | null> {
  const file = await files.open(key);
  return file && Buffer.concat((await file.stream.toArray()) as Buffer[]);
}
