import type { Picture } from './pictures';

export interface GalleryPick {
  /** Empty if the person cancelled. */
  pictures: Picture[];
  /** For each chosen file that is no photo or is too large, a sentence that says so. */
  refusals: string[];
}

export interface DropListener<Dropped> {
  onHover(hovering: boolean): void;
  onDrop(dropped: Dropped): void;
}

export interface Gallery {
  pick(options: { several: boolean }): Promise<GalleryPick>;
  /** Where files can be dropped on the window: listens until the returned function is called. */
  watchDrops?(listener: DropListener<GalleryPick>): () => void;
}
