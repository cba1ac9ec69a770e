import { type PropsWithChildren, type ReactElement, use, useRef } from 'react';
import { View } from 'react-native';

import { ScrollerContext } from './Scroller';

/** Scrolls into view as it appears. */
export function Reveal({ children }: PropsWithChildren): ReactElement {
  const scroller = use(ScrollerContext);
  const view = useRef<View>(null);
  const revealed = useRef(false);

  function reveal(): void {
    if (revealed.current) return;
    revealed.current = true;
    view.current?.measureInWindow((_x, top, _width, height) =>
      scroller?.show({ top, height }),
    );
  }

  return (
    <View ref={view} onLayout={reveal}>
      {children}
    </View>
  );
}
