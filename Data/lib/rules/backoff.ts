const FIRST_DELAYS_MS = [5_000, 30_000, 120_000];
const LATER_DELAY_MS = 600_000;

/** How long to wait after a request has failed this many times in a row. */
export function retryDelayMs(failures: number): number {
  return FIRST_DELAYS_MS[failures - 1] ?? LATER_DELAY_MS;
}
