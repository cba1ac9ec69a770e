import {
  createContext,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { distanceToShow, type Span } from './spans';

export interface ScrollerControls {
  offset(): number;
  /** Scrolls just far enough to show that part of the window: smoothly or, given a limit, by one step. */
  show(span: Span, limit?: number): void;
}

export const ScrollerContext = createContext<ScrollerControls | null>(null);

/** A ScrollView that its content can move. */
export function Scroller({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollerControls> }): ReactElement {
  const view = useRef<ScrollView>(null);
  const offset = useRef(0);
  const controls = useMemo<ScrollerControls>(
    () => ({
      offset: () => offset.current,
      show: (span, limit) =>
        view.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, top, _width, height) => {
            const distance = distanceToShow(span, { top, height }, limit);
            if (distance !== 0)
              view.current?.scrollTo({
                y: offset.current + distance,
                animated: !limit,
              });
          }),
    }),
    [],
  );
  useImperativeHandle(ref, () => controls);

  return (
    <ScrollerContext value={controls}>
      <ScrollView
        ref={view}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) =>
          (offset.current = nativeEvent.contentOffset.y)
        }
        {...props}
      />
    </ScrollerContext>
  );
}
