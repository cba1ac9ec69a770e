import { hash } from 'node:crypto';

import { originalsFingerprint } from '@stowshot/data';

import { COLOUR, GUTTER, TEXT } from '../style';
import { type Canvas, gap, ruled, stack } from './boxes';
import type { Block } from './paginate';

/** The last lines of a report: the hash by which anyone can check that its photos are unchanged. */
export function fingerprint(canvas: Canvas): Block[] {
  const { type, content, body } = canvas;
  const words = originalsFingerprint(content.photos, text =>
    hash('sha256', text),
  );
  if (!words) return [];
  const note = stack([
    ruled(canvas, gap(2), body.width),
    gap(5),
    type.line(words.heading, TEXT.smallStrong),
    type.line(words.value, { ...TEXT.number, size: TEXT.small.size }),
    gap(2),
    ...type.paragraph(words.explanation, TEXT.label, body.width),
    type.line(words.command, {
      face: 'number',
      size: TEXT.label.size,
      colour: COLOUR.secondary,
    }),
    gap(GUTTER),
  ]);
  return [{ ...note, keepWithLast: true }];
}
