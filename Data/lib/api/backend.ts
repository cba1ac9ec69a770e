import type * as z from 'zod';

import type { EndpointName, Endpoints, Reply } from './endpoints';

/** An image as the platform's FormData takes it: a file's address on a phone, a Blob elsewhere. */
export type ImageFile =
  | { uri: string; name: string; type: string }
  | { size: number; type: string; arrayBuffer(): Promise<ArrayBuffer> };

/** The routes that answer in JSON or not at all. Files are reached through `locateFile`. */
export type CallName = {
  [Name in EndpointName]: Endpoints[Name] extends { fileType: string }
    ? never
    : Name;
}[EndpointName];

export type CallInput<Name extends CallName> = z.input<
  Endpoints[Name]['input']
> &
  (Endpoints[Name] extends { takesImage: true }
    ? { image: ImageFile }
    : unknown) &
  (Endpoints[Name] extends { takesCsv: true }
    ? { csv: string | ArrayBuffer }
    : unknown);

/** An AbortSignal. This package has no platform's types. */
interface Signal {
  aborted: boolean;
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}

export interface CallOptions {
  /** Makes an edit or status change take effect once, however often it is sent. */
  idempotencyKey?: string;
  /** The colleague whose waiting work an admin is sending. */
  onBehalfOf?: string;
  /** When work that has waited on the device was done. */
  doneAt?: string;
  /** Gives the call up, which then fails as unreachable. */
  signal?: Signal;
  /** Reports an image's upload, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileLocation {
  uri: string;
  headers?: Record<string, string>;
}

/**
 * All that the app asks of a backend. It keeps the tokens of any session that it returns, and forgets
 * them on `signOut`. A call fails only with a ProblemError.
 */
export interface Backend {
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    options?: CallOptions,
  ): Promise<Reply<Name>>;
  /** How to load one of the backend's file addresses, such as a `thumbUrl` or `pdfUrl`. */
  locateFile(url: string): FileLocation;
}
