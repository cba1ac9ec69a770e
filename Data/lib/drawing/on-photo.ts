import { fieldRefusal } from '../field-problem';
import { i18n } from '../language/i18n';
import { joinWithCommas } from '../language/joining';
import { type Problem } from '../problems';
import {
  type DrawingFrame,
  readDrawing,
  STROKE_SHAPES,
  type StrokeShape,
} from './drawing';
import { frameFor } from './strokes';

/** In thousandths of the longer side. Smaller copies of a photo round its shape. */
const SHAPE_TOLERANCE = 5;

/** Refuses a drawing whose frame has another shape than its photo, since it would point at the wrong places. */
export function drawingRefusal(
  photo: DrawingFrame,
  text: string | null,
): Problem | null {
  const drawing = readDrawing(text);
  if (!drawing) return null;
  const [wanted, given] = [frameFor(photo), frameFor(drawing)];
  const gap = Math.hypot(
    wanted.width - given.width,
    wanted.height - given.height,
  );
  if (gap <= SHAPE_TOLERANCE) return null;
  const detail = i18n.t(
    "The drawing's frame must have the shape of the upright photo, such as {width}x{height}",
    { width: wanted.width, height: wanted.height },
  );
  return fieldRefusal('drawing', detail);
}

const COUNTED: Record<StrokeShape, (count: number) => string> = {
  arrow: count =>
    i18n.t(
      {
        id: '{count, plural, one {# arrow} other {# arrows}} [drawn on a photo]',
        message: '{count, plural, one {# arrow} other {# arrows}}',
      },
      { count },
    ),
  ring: count =>
    i18n.t(
      {
        id: '{count, plural, one {# ring} other {# rings}} [drawn on a photo]',
        message: '{count, plural, one {# ring} other {# rings}}',
      },
      { count },
    ),
  line: count =>
    i18n.t(
      {
        id: '{count, plural, one {# line} other {# lines}} [drawn on a photo]',
        message: '{count, plural, one {# line} other {# lines}}',
      },
      { count },
    ),
};

/** "2 arrows, 1 ring". */
export function describeDrawing(text: string): string {
  const strokes = readDrawing(text)?.strokes ?? [];
  const counts = STROKE_SHAPES.flatMap(shape => {
    const count = strokes.filter(stroke => stroke.shape === shape).length;
    return count > 0 ? COUNTED[shape](count) : [];
  });
  return joinWithCommas(counts) || i18n.t('A drawing');
}
