import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { Provider, useStore } from 'react-redux';

import type { RootState } from '@app/redux';

/** Tells a screen of the store's changes only once nothing covers it, so that a shot redraws nothing under the camera. */
export function RestWhileCovered({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const store = useStore<RootState>();
  const navigation = useNavigation();

  const resting = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      let lastReach = store.getState().sync.reach;
      const stopFocus = navigation.addListener('focus', listener);
      const stopChanges = store.subscribe(() => {
        const { reach } = store.getState().sync;
        // Reconnecting is what repeats a request that failed.
        if (navigation.isFocused() || reach !== lastReach) listener();
        lastReach = reach;
      });
      return () => {
        stopFocus();
        stopChanges();
      };
    }
    return { ...store, subscribe };
  }, [store, navigation]);

  return <Provider store={resting}>{children}</Provider>;
}
