export interface Network {
  /** Reports whether our own server can be reached, now and on every change, until the returned function is called. */
  watch(serverUrl: string, onChange: (online: boolean) => void): () => void;
}
