import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { space } from '@app/theme';

/** Long enough for what has just changed to be drawn. */
const SETTLE_MS = 50;

export interface Spotlight {
  /** Props for the ScrollView. */
  scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the one View that holds all of its content. */
  content: RefObject<View | null>;
  /** Props for a View in that content, which `shineOn` can then name. */
  part: (id: string) => {
    ref: (view: View | null) => void;
    onLayout: () => void;
  };
  /** Names the parts to keep in view, in place of the last ones. If they do not all fit, the first wins. */
  shineOn: (ids: readonly string[]) => void;
}

function edgesOf(view: View, content: View): Promise<number[]> {
  return new Promise(resolve =>
    view.measureLayout(content, (_left, top, _width, height) =>
      resolve([top - space.lg, top + height + space.lg]),
    ),
  );
}

/**
 * Keeps parts of a scrolling form wholly in view, as they grow and as the keyboard takes room. The platforms do this
 * only for a field's box, which leaves its error, or the other numbers that were read, hidden under the footer.
 */
export function useSpotlight(): Spotlight {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const parts = useRef<Record<string, View | null>>({});
  const lit = useRef<readonly string[]>([]);
  const offset = useRef(0);
  const room = useRef(0);

  const reveal = useDebouncedCallback(async () => {
    const within = content.current;
    const views = lit.current.flatMap(id => parts.current[id] ?? []);
    if (!within || views.length === 0) return;
    const edges = (
      await Promise.all(views.map(view => edgesOf(view, within)))
    ).flat();
    const showingTheEnd = Math.max(...edges) - room.current;
    scroller.current?.scrollTo({
      y: Math.min(...edges, Math.max(offset.current, showingTheEnd)),
    });
  }, SETTLE_MS);

  return {
    scroller: {
      ref: scroller,
      scrollEventThrottle: SETTLE_MS,
      onScroll({ nativeEvent }) {
        offset.current = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent: { layout } }) {
        if (layout.height < room.current) void reveal();
        room.current = layout.height;
      },
    },
    content,
    part: id => ({
      ref: view => void (parts.current[id] = view),
      onLayout: () => void (lit.current.includes(id) && reveal()),
    }),
    shineOn(ids) {
      lit.current = ids;
      void reveal();
    },
  };
}
