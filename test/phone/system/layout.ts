// A rough stand-in for Yoga: enough for a list to know how many rows fill the screen. No test should trust a size from it.
import { SCREEN } from './platform';

const LINE_HEIGHT = 20;

const points = value => (typeof value === 'number' ? value : undefined);
const isRow = view => view.props.flexDirection === 'row';
const isAbsolute = view => view.props.position === 'absolute';

function fillsParent(view) {
  const { flex, flexGrow, top, bottom } = view.props;
  if (isAbsolute(view)) return top !== undefined && bottom !== undefined;
  const isScrolled = view.parent.name === 'RCTScrollView';
  return (flex ?? flexGrow) > 0 && !isScrolled;
}

/** Gives each view a `frame`, and returns those whose frame has changed. */
export function layOut(root) {
  const moved = [];

  function place(view, y, room) {
    const { props } = view;
    const isWindow = view === root || view.name === 'RCTModalHostView';
    const width = points(props.width) ?? (isWindow ? SCREEN : room).width;
    const ownHeight = props.aspectRatio
      ? width / props.aspectRatio
      : points(props.height);
    const fixedHeight = isWindow
      ? SCREEN.height
      : (ownHeight ?? (fillsParent(view) ? room.height : undefined));

    let content = view.name === 'RCTRawText' ? LINE_HEIGHT : 0;
    for (const child of view.children) {
      const top = isRow(view) || isAbsolute(child) ? 0 : content;
      const height = place(child, top, { width, height: fixedHeight });
      if (!isAbsolute(child)) content = Math.max(content, top + height);
    }

    const height =
      fixedHeight ?? Math.max(content, points(props.minHeight) ?? 0);
    const old = view.frame;
    if (old?.y !== y || old.width !== width || old.height !== height) {
      view.frame = { x: 0, y, width, height };
      moved.push(view);
    }
    return height;
  }

  place(root, 0, SCREEN);
  return moved;
}
