import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';

import type { LocalPhoto } from '@app/data';

/** On coming back to this screen, names the last photo that was added while it was covered. */
export function useReturnWithPhoto(
  photos: readonly LocalPhoto[],
  onReturn: (photo: LocalPhoto) => void,
): void {
  const focused = useIsFocused();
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
