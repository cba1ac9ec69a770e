import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { Platform } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

/**
 * Stops drawing a screen while another covers it, so that a shot does not redraw the lists under the camera.
 * Not on a phone, where the screen below shows during a swipe back.
 */
export function RestWhileCovered({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const focused = useIsFocused();
  // One more render first, in which the screen learns that it is covered and lets go of the camera.
  const wasFocused = useDeferredValue(focused);
  return (
    <Freeze freeze={Platform.OS === 'web' && !focused && !wasFocused}>
      {children}
    </Freeze>
  );
}
