import type { Picture } from './pictures';

export interface GalleryPick {
  /** Empty if the person cancelled. */
  pictures: Picture[];
  /** For each chosen file that is no photo or is too large, a sentence that says so. */
  refusals: string[];
}

export interface DropListener {
  onHover(hovering: boolean): void;
  onDrop(pick: GalleryPick): void;
}

export interface Gallery {
  pick(options: { several: boolean }): Promise<GalleryPick>;
  /** Where files can be dropped on the window: listens until the returned function is called. */
  watchDrops?(listener: DropListener): () => void;
}
