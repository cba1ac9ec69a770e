/**
 * A phone's permission to run while it is locked or shows another app. The system may refuse or end it without a word.
 */
export interface Background {
  /** Asks for that permission, or changes the words of Android's notice. It may be called any number of times. */
  keepRunning(notice: string): void;
  letSleep(): void;
  /** From Android 13 the notice needs the person's consent. The app keeps running without it. */
  askToShowNotice(): void;
}

export interface Power {
  /** Stops the screen from locking by itself, until every caller has called the function that it was given. */
  keepScreenOn(): () => void;
  /** Absent in a browser. */
  background?: Background;
}
