import { useEffect, useEffectEvent, useState } from 'react';

import { type GalleryPick, useDevice } from '@app/device';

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
  const [hovering, setHovering] = useState(false);

  function deliver({ pictures, refusals }: GalleryPick): void {
    if (!several && pictures.length > 1) {
      pictures.forEach(picture => photoFiles.release(picture));
      onPick({ pictures: [], refusals: ['Drop one photo at a time'] });
    } else if (pictures.length + refusals.length > 0) {
      onPick({ pictures, refusals });
    }
  }

  const onDrop = useEffectEvent(deliver);
  useEffect(() => {
    if (!takesDrops) return;
    return gallery.watchDrops?.({
      onHover: setHovering,
      onDrop: pick => onDrop(pick),
    });
  }, [gallery, takesDrops]);

  function open(): void {
    gallery.pick({ several }).then(deliver, () =>
      deliver({
        pictures: [],
        refusals: ['The gallery could not be opened'],
      }),
    );
  }

  return { open, hovering };
}
