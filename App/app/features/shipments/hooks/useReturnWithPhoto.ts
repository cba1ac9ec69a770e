import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { type LocalPhoto, selectPhotosOf } from '@app/data';
import { useStoreSelector } from '@app/redux';

/** On coming back to this screen, names the last photo that was added while it was covered. */
export function useReturnWithPhoto(
  shipmentId: string,
  onReturn: (photo: LocalPhoto) => void,
): void {
  const focused = useIsFocused();
  // Read from the store and not passed in, because the rest of the screen has yet to catch up at the moment of coming
  // back.
  const photos = useStoreSelector(state => selectPhotosOf(state, shipmentId));
  const before = useRef<Set<string>>(null);

  const onFocusChange = useEffectEvent(() => {
    const known = before.current;
    before.current = focused ? null : new Set(photos.map(({ id }) => id));
    const added =
      focused && known && photos.filter(({ id }) => !known.has(id)).at(-1);
    if (added) onReturn(added);
  });
  useEffect(() => onFocusChange(), [focused]);
}
