/** A clock that nobody can set. */
export interface Stopwatch {
  /** Milliseconds since it started. */
  read(): number;
  /** Names that start: a phone's boot, or the loading of a page. Readings of different runs cannot be compared. */
  run: string;
  /** Whether it is sure to go on while the device sleeps. */
  countsSleep: boolean;
}
