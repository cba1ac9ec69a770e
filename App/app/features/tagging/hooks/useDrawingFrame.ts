import { useEffect, useState } from 'react';

import { type DrawingFrame, frameFor } from '@stowshot/data';

import { measureImage } from '@app/components/Image';
import { type LocalPhoto, useWaitingPicture } from '@app/data';

/** The frame for drawing on a photo: undefined while its file is measured, and null if this device cannot open that. */
export function useDrawingFrame({
  id,
  width,
  height,
}: LocalPhoto): DrawingFrame | null | undefined {
  const uri = useWaitingPicture(id)?.uri;
  const [measured, setMeasured] = useState<DrawingFrame | null>();
  useEffect(() => {
    if (uri) measureImage(uri).then(setMeasured, () => setMeasured(null));
  }, [uri]);
  const pixels = width && height ? { width, height } : measured;
  return pixels && frameFor(pixels);
}
