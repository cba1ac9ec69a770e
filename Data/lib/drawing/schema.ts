import * as z from 'zod';

import { LIMITS } from '../limits';
import { readDrawing, writeDrawing } from './drawing';

function readsWhole(text: string): boolean {
  const drawing = readDrawing(text);
  return drawing !== null && writeDrawing(drawing) === text;
}

export const drawingSchema = z
  .string('A drawing must be text')
  .max(LIMITS.drawingLength, {
    error: `A drawing may have at most ${LIMITS.drawingLength} characters`,
    abort: true,
  })
  .refine(
    readsWhole,
    'Give a frame and strokes inside it, such as 1000x750;A120,80 400,300',
  );
