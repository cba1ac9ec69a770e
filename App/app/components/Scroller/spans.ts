/** A stretch of the window's height. */
export interface Span {
  top: number;
  height: number;
}

/** How far down to scroll for `span` to lie within `view`. Of one that is too tall, the top shows. */
export function distanceToShow(
  span: Span,
  view: Span,
  limit = Infinity,
): number {
  const toTop = span.top - view.top;
  const toBottom = toTop + span.height - view.height;
  return Math.max(-limit, Math.min(limit, toTop, Math.max(toBottom, 0)));
}
