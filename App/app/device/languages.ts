import type { Language } from '@stowshot/data';

export interface Languages {
  /** What the device's own settings ask for, such as `pl-PL`, with the first choice first. */
  preferred(): readonly string[];
  /** In a browser, reports each change of those, until the returned function is called. */
  watch?(onChange: () => void): () => void;
  /** In a browser, fetches a language's files and keeps them for offline use. A phone's app holds them all. */
  download?(language: Language): Promise<void>;
  /** In a browser, names the page's language, for screen readers and for the choice of fonts. */
  declare?(language: Language): void;
}
