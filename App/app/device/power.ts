export interface Power {
  /** Stops the screen from locking by itself, until the returned function is called. For one caller at a time. */
  keepScreenOn(): () => void;
}
