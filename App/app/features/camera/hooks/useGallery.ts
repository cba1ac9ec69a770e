import { i18n } from '@stowshot/data';

import { type GalleryPick, useDevice } from '@app/device';
import { useDrops } from '@app/hooks/useDrops';

interface GalleryOptions {
  several: boolean;
  takesDrops: boolean;
  /** Not called when the person cancels. */
  onPick: (pick: GalleryPick) => void;
}

/** Photos from the device: chosen in its picker or, in a browser, dropped on the window. */
export function useGallery({ several, takesDrops, onPick }: GalleryOptions): {
  open: () => void;
  hovering: boolean;
} {
  const { gallery, photoFiles } = useDevice();
  const hovering = useDrops(takesDrops ? gallery : null, deliver);

  function deliver({ pictures, refusals }: GalleryPick): void {
    if (!several && pictures.length > 1) {
      pictures.forEach(picture => photoFiles.release(picture));
      onPick({ pictures: [], refusals: [i18n.t('Drop one photo at a time')] });
    } else if (pictures.length + refusals.length > 0) {
      onPick({ pictures, refusals });
    }
  }

  function open(): void {
    gallery.pick({ several }).then(deliver, () =>
      deliver({
        pictures: [],
        refusals: [i18n.t('The gallery could not be opened')],
      }),
    );
  }

  return { open, hovering };
}
