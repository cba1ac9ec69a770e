import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given the `onLayout`; 0 until it has been laid out. */
export function useMeasuredWidth(): [
  width: number,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A browser measures a covered screen as 0 wide, which must not undo its layout.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }, []);
  return [width, onLayout];
}
