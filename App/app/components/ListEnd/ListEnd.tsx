import { useEffect } from 'react';

/**
 * Goes in a list's last row, and calls back once that is drawn. `onEndReached` is not enough: react-native-web judges it
 * only while scrolling, and so misses an end that is reached before its row is drawn.
 */
export function ListEnd({ onDrawn }: { onDrawn: () => void }): null {
  useEffect(() => {
    onDrawn();
  }, [onDrawn]);
  return null;
}
