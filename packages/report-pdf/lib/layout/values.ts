import {
  type Answer,
  invalidValueNote,
  readDrawing,
  type TagKind,
} from '@stowshot/data';

import { COLOUR, TEXT } from '../style';
import type { Line, TextStyle } from '../text/typesetter';
import type { Canvas } from './boxes';
import { ink } from './ink';

/** Strokes in a square as high as a line of 10-point text. */
const TICK = 'M0.7 7.2 L3 9.6 L7.3 4.2';
const CROSS = 'M1.3 4.2 L6.7 9.6 M6.7 4.2 L1.3 9.6';

function withSign(
  { doc, type }: Canvas,
  sign: string,
  text: string,
  style: TextStyle,
  width: number,
): Line {
  const indent = 1.2 * style.size;
  const word = type.shrunkLine(
    text,
    { ...style, face: 'strong' },
    width - indent,
  );
  return {
    width: indent + word.width,
    height: word.height,
    draw(x, top) {
      doc
        .save()
        .translate(x, top)
        .scale(style.size / 10);
      doc.lineWidth(1.4).lineCap('round').lineJoin('round');
      doc.path(sign).stroke(style.colour).restore();
      word.draw(x + indent, top);
    },
  };
}

const SIGNATURE = { width: 130, height: 65 };

function signatureLines(
  canvas: Canvas,
  drawn: string | undefined,
  room: number,
): Line[] {
  const drawing = readDrawing(drawn);
  if (!drawing) return [];
  const atFullHeight = (SIGNATURE.height * drawing.width) / drawing.height;
  const width = Math.min(room, SIGNATURE.width, atFullHeight);
  return [{ ...ink(canvas, drawing, 'ballpoint', width), width }];
}

/** A tag's value, wrapped to a width. An invalid one says so in words, for reports printed without colour. */
export function valueLines(
  canvas: Canvas,
  kind: TagKind,
  { value, shown, valid, flagged }: Omit<Answer, 'photoNumbers'>,
  width: number,
  size = TEXT.body.size,
): Line[] {
  const { type } = canvas;
  const { text, monospaced, grouped, result } = shown;
  const style = {
    ...(monospaced ? TEXT.number : TEXT.body),
    size,
    colour: flagged || !valid ? COLOUR.wrong : COLOUR.text,
  };
  const signed = signatureLines(canvas, shown.drawing, width);
  if (!valid)
    return [
      ...signed,
      ...type.paragraph(grouped ? value : text, style, width),
      ...type.paragraph(invalidValueNote(kind), TEXT.wrong, width),
    ];
  if (grouped) return [type.groupedNumber(text, style)];
  if (result === 'fail') return [withSign(canvas, CROSS, text, style, width)];
  if (result === 'pass' && !flagged)
    return [
      withSign(canvas, TICK, text, { ...style, colour: COLOUR.done }, width),
    ];
  return [...signed, ...type.paragraph(text, style, width)];
}
