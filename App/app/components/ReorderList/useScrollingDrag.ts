import { use, useEffect, useRef, useState } from 'react';

import { ScrollerContext } from '@app/components/Scroller';
import { size, space } from '@app/theme';

import type { Drag } from './places';

/** A finger this near an edge scrolls the page. */
const EDGE = size.row;
const MOST_PER_FRAME = space.md;

/** Each `y` is the finger's place in the window. */
interface ScrollingDrag {
  drag: Drag | null;
  start: (index: number, y: number) => void;
  follow: (y: number) => void;
  /** Returns where the row would land. */
  end: (index: number) => number;
}

/** Follows a drag over the page, and scrolls the page while the finger rests at its edge. */
export function useScrollingDrag(
  dragged: (index: number, distance: number) => Drag,
): ScrollingDrag {
  const scroller = use(ScrollerContext);
  const [drag, setDrag] = useState<Drag | null>(null);
  const finger = useRef({ y: 0, startOnPage: 0 });
  const frame = useRef(0);
  useEffect(() => () => cancelAnimationFrame(frame.current), []);

  const onPage = (y: number): number => y + (scroller?.offset() ?? 0);
  const travelled = (): number =>
    onPage(finger.current.y) - finger.current.startOnPage;

  function step(index: number, lastDistance?: number): void {
    const distance = travelled();
    const next = dragged(index, distance);
    if (distance !== lastDistance) setDrag(next);
    // At either end of the list the row stops following the finger, and so does the page.
    if (next.shifts[index] === distance)
      scroller?.show(
        { top: finger.current.y - EDGE, height: 2 * EDGE },
        MOST_PER_FRAME,
      );
    frame.current = requestAnimationFrame(() => step(index, distance));
  }

  return {
    drag,
    start(index, y) {
      cancelAnimationFrame(frame.current);
      finger.current = { y, startOnPage: onPage(y) };
      step(index);
    },
    follow(y) {
      finger.current.y = y;
    },
    end(index) {
      cancelAnimationFrame(frame.current);
      setDrag(null);
      return dragged(index, travelled()).to;
    },
  };
}
