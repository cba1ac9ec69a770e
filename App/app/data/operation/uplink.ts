import { ProblemError } from '@stowshot/data';

/** The way up to the server, which all photos under way share. */
export interface Uplink {
  /** Resolves once no request that a person is waiting for needs the link. */
  giveWay: () => Promise<void>;
  /** Runs the request with a whole photo. Undefined if the link is too slow for that, cuts it, or is needed by a person. */
  tryWhole: <Receipt>(
    bytes: number,
    send: (signal: AbortSignal) => Promise<Receipt>,
  ) => Promise<Receipt | undefined>;
  /** Waits for a piece's turn. `send` is told the size that suits the link, and resolves to the size that it sent. */
  sendPiece: (send: (mostBytes: number) => Promise<number>) => Promise<void>;
}

/** No answer came, which is the link's doing rather than the server's. */
export function isCut(error: unknown): boolean {
  return error instanceof ProblemError && error.problem.code === 'unreachable';
}
