import type { ComponentType } from 'react';

import type { FileLocation } from '@stowshot/data';

import type { DropListener } from './gallery';
import type { Picture } from './pictures';

/** One of a person's own files, which they have handed to the app. */
export interface ChosenFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** A file on this device that a person can be handed: a report, or a photo's original. */
export interface LocalDocument {
  uri: string;
  fileName: string;
}

/** Adds bytes to the end of a file. Where they are all of a picture, naming it spares a browser a copy in memory. */
export type Append = (bytes: Uint8Array, allOf?: Picture) => Promise<void>;

/** A browser takes a download over, and never tells the page what became of it. */
export type Handover = 'saved' | 'cancelled' | 'downloading';

export interface PdfViewProps {
  document: LocalDocument;
  onError: (error: Error) => void;
}

export interface Documents {
  /** Rejects with a ProblemError unless the whole file arrived. Release the document when done with it. */
  download(
    location: FileLocation,
    fileName: string,
    onProgress?: (fraction: number) => void,
  ): Promise<LocalDocument>;
  release(document: LocalDocument): void;
  /** Puts a copy where the person keeps their own files. */
  save(document: LocalDocument): Promise<void>;
  /** As `save`, for a file on the server, which may be far larger than memory. */
  saveFromServer(location: FileLocation, fileName: string): Promise<void>;
  /** As `save`, for a file that is written piece by piece. */
  saveInPieces(
    fileName: string,
    write: (append: Append) => Promise<void>,
  ): Promise<Handover>;
  /** Opens the system's share sheet, where there is one. Cancelling is no error. */
  share?(document: LocalDocument): Promise<void>;
  /** Asks for one workbook or CSV file. Empty if the person cancelled. */
  pickList(): Promise<ChosenFile[]>;
  /** Where files can be dropped on the window: listens until the returned function is called. */
  watchDrops?(listener: DropListener<ChosenFile[]>): () => void;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
