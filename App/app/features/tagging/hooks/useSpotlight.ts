import { type ComponentProps, useRef } from 'react';
import type { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { Scroller, ScrollerControls } from '@app/components/Scroller';
import { space } from '@app/theme';

/** Long enough for what has just changed to be drawn. */
const SETTLE_MS = 50;

export interface Spotlight {
  scroller: ComponentProps<typeof Scroller>;
  /** Props for a View inside the Scroller, which `shineOn` can then name. */
  part: (id: string) => {
    ref: (view: View | null) => void;
    onLayout: () => void;
  };
  /** Names the parts to keep in view, in place of the last ones. If they do not all fit, the highest wins. */
  shineOn: (ids: readonly string[]) => void;
}

function edgesOf(view: View): Promise<number[]> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) =>
      resolve([top - space.lg, top + height + space.lg]),
    ),
  );
}

/**
 * Keeps parts of a scrolling form wholly in view, as they grow and as the keyboard takes room. The platforms do this
 * only for a field's box, which leaves its error, or the crop of the number that was read, under the footer.
 */
export function useSpotlight(): Spotlight {
  const scroller = useRef<ScrollerControls>(null);
  const parts = useRef<Record<string, View | null>>({});
  const lit = useRef<readonly string[]>([]);
  const due = useRef<string[]>([]);
  const room = useRef(0);

  const showDue = useDebouncedCallback(async () => {
    const views = due.current.splice(0).flatMap(id => parts.current[id] ?? []);
    if (views.length === 0) return;
    const edges = (await Promise.all(views.map(edgesOf))).flat();
    const top = Math.min(...edges);
    scroller.current?.show({ top, height: Math.max(...edges) - top });
  }, SETTLE_MS);

  function show(ids: readonly string[]): void {
    due.current.push(...ids);
    void showDue();
  }

  return {
    scroller: {
      ref: scroller,
      onLayout({ nativeEvent: { layout } }) {
        if (layout.height < room.current) show(lit.current);
        room.current = layout.height;
      },
    },
    part: id => ({
      ref: view => void (parts.current[id] = view),
      onLayout() {
        if (lit.current.includes(id)) show([id]);
      },
    }),
    shineOn(ids) {
      lit.current = ids;
      show(ids);
    },
  };
}
