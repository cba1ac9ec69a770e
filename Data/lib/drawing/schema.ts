import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { readDrawing, writeDrawing } from './drawing';

function readsWhole(text: string): boolean {
  const drawing = readDrawing(text);
  return drawing !== null && writeDrawing(drawing) === text;
}

export const drawingSchema = z
  .string({ error: () => i18n.t('A drawing must be text') })
  .max(LIMITS.drawingLength, {
    error: () =>
      i18n.t('A drawing may have at most {most} characters', {
        most: LIMITS.drawingLength,
      }),
    abort: true,
  })
  .refine(readsWhole, {
    error: () =>
      i18n.t(
        'Give a frame and strokes inside it, such as 1000x750;A120,80 400,300',
      ),
  });
