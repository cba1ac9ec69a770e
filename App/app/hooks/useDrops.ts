import { useEffect, useEffectEvent, useState } from 'react';

import type { DropListener } from '@app/device';

/** Takes what is dropped on a browser's window, while there is a `source`. True while something hovers there. */
export function useDrops<Dropped>(
  source: { watchDrops?(listener: DropListener<Dropped>): () => void } | null,
  onDrop: (dropped: Dropped) => void,
): boolean {
  const [hovering, setHovering] = useState(false);
  const take = useEffectEvent(onDrop);
  useEffect(
    () =>
      source?.watchDrops?.({
        onHover: setHovering,
        onDrop: dropped => take(dropped),
      }),
    [source],
  );
  return hovering;
}
