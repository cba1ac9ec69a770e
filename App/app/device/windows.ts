type LockName =
  /** Held by the one window whose request to the change feed waits for news. */
  | 'await-changes'
  /**
   * Held from writing a photo's file until its outbox entry is stored, so that `recoverStrayPhotos` does not queue it
   * too.
   */
  | 'photo-files'
  /** Held by the one window that sends the outbox. */
  | 'send-outbox'
  /** Held from asking for a sign-in until it is stored, and while the server is told of a sign-out. */
  | 'sign-in'
  /** Held while the refresh token, which all windows share, is replaced. */
  | 'session';

/** The running copies of the app that share this device's storage: a browser's tabs, or the one app on a phone. */
export interface Windows {
  /**
   * Runs `work` once nothing else, in any window, holds the lock of this name. With `steal` it does not wait for
   * another window, whose own call then rejects with an AbortError.
   */
  withLock<Result>(
    name: LockName,
    work: () => Promise<Result>,
    options?: { steal: boolean },
  ): Promise<Result>;
  /** Reaches the other windows. Absent where there can be none. */
  channel?: {
    post(message: unknown): void;
    listen(onMessage: (message: unknown) => void): void;
  };
}
