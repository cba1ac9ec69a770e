import { useState } from 'react';

import { useConfirm } from '@app/components/Confirm';
import type { LocalPhoto } from '@app/data';

interface RetakeQuestion {
  /** Begins at once if the photo has no drawing. */
  askToRetake: (photo: Pick<LocalPhoto, 'drawing'>, begin: () => void) => void;
  /** What the person agreed to lose. A drawing that arrives while the camera is open is not covered. */
  dropsDrawing: string | undefined;
}

export function useRetakeQuestion(): RetakeQuestion {
  const confirm = useConfirm();
  const [dropsDrawing, setDropsDrawing] = useState<string>();
  return {
    dropsDrawing,
    askToRetake({ drawing }, begin) {
      setDropsDrawing(drawing ?? undefined);
      if (!drawing) return begin();
      void confirm({
        title: 'Retake and drop the drawing?',
        message:
          'The drawing would not fit a new photo, so it goes with the old one. Tags and the damage mark stay.',
        confirmLabel: 'Retake',
        destructive: true,
      }).then(sure => sure && begin());
    },
  };
}
