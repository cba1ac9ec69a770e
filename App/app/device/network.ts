export interface Network {
  /** Reports whether the device is on a network, now and on every change, until the returned function is called. */
  watch(onChange: (connected: boolean) => void): () => void;
}
