import type { ComponentType } from 'react';

import type { FileLocation } from '@stowshot/data';

/** A file on this device that a person can be handed: a report, or a photo's original. */
export interface LocalDocument {
  uri: string;
  fileName: string;
}

export interface PdfViewProps {
  document: LocalDocument;
  onError: (error: Error) => void;
}

export interface Documents {
  /** Rejects unless the whole file arrived. Release the document when done with it. */
  download(
    location: FileLocation,
    fileName: string,
    onProgress?: (fraction: number) => void,
  ): Promise<LocalDocument>;
  release(document: LocalDocument): void;
  /** Puts a copy where the person keeps their own files. */
  save(document: LocalDocument): Promise<void>;
  /** The same for a file on the server, which may be far larger than memory. */
  saveFromServer(location: FileLocation, fileName: string): Promise<void>;
  /** Opens the system's share sheet, where there is one. Cancelling is no error. */
  share?(document: LocalDocument): Promise<void>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
