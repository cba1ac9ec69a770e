import { type Problem, problem } from '../problems';
import { countOf } from '../text';
import { type DrawingFrame, readDrawing, STROKE_SHAPES } from './drawing';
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
  const detail = `The drawing's frame must have the shape of the upright photo, such as ${wanted.width}x${wanted.height}`;
  return problem('invalid', { detail, fields: { drawing: detail } });
}

/** "2 arrows, 1 ring". */
export function describeDrawing(text: string): string {
  const strokes = readDrawing(text)?.strokes ?? [];
  const counts = STROKE_SHAPES.flatMap(shape => {
    const count = strokes.filter(stroke => stroke.shape === shape).length;
    return count > 0 ? countOf(count, shape) : [];
  });
  return counts.join(', ') || 'A drawing';
}
