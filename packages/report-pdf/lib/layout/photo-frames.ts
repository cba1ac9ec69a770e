import { clamp, sumBy } from 'es-toolkit';

import { i18n, type Photo, readDrawing } from '@stowshot/data';

import { COLOUR, MARGIN, RULE, TEXT } from '../style';
import type { Canvas } from './boxes';
import type { Card } from './card';
import { ink } from './ink';
import type { Block, PlacedPhoto } from './paginate';

/** A frame's height over its width: from a wide landscape to an upright phone photo. */
const SHAPE = { flattest: 9 / 16, tallest: 4 / 3 };
/** To fill a page, a frame may shrink to this share of its height, or to this many points if that is less. */
const SMALLEST = { share: 0.7, height: 230 };
/** A checklist's photos stay large: they keep this share, or else a height at which two rows fit a page. */
const SMALLEST_IN_CHECKLIST = { share: 0.92, height: 230 };

/** The note about an unreadable photo gets at least this width, however narrow the photo is. */
const NARROWEST_NOTE = 110;

export function shapeOf({ width, height }: Photo): number {
  return clamp(height / width, SHAPE.flattest, SHAPE.tallest);
}

/** Shrinks a frame to the whole photo in its middle. */
function centred({ photo, ...frame }: PlacedPhoto): PlacedPhoto {
  const scale = Math.min(
    (frame.width - RULE) / photo.width,
    (frame.height - RULE) / photo.height,
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    photo,
    width,
    height,
    x: frame.x + (frame.width - width) / 2,
    y: frame.y + (frame.height - height) / 2,
  };
}

/** The name by which a citation leads to a photo. */
export function destinationOf(number: number): string {
  return `photo-${number}`;
}

/** A row of photos in frames of one height. Portrait and landscape meet half-way, so that neither is lost in an empty frame. */
export function photoFrames(
  { doc, content }: Canvas,
  cards: readonly Card[],
): Block {
  const fullHeight =
    sumBy(cards, ({ figure, width }) => width * shapeOf(figure.photo)) /
    cards.length;
  const smallest =
    content.template.layout === 'checklist' ? SMALLEST_IN_CHECKLIST : SMALLEST;
  return {
    height: fullHeight,
    slack: fullHeight - Math.min(fullHeight * smallest.share, smallest.height),
    photos: (x, y, height) =>
      cards.map(({ figure: { photo }, left, width }) =>
        centred({ photo, x: x + left, y, width, height }),
      ),
    draw(x, top, height) {
      for (const { figure, left, width } of cards) {
        doc.addNamedDestination(
          destinationOf(figure.number),
          'XYZ',
          0,
          top - MARGIN,
          0,
        );
        doc
          .rect(x + left, top, width, height)
          .lineWidth(RULE)
          .fillAndStroke(COLOUR.wash, COLOUR.rule);
      }
    },
  };
}

export function drawPhoto(
  canvas: Canvas,
  { photo, x, y, width, height }: PlacedPhoto,
  jpeg: Buffer | null,
): void {
  const { doc, type } = canvas;
  if (jpeg) {
    doc.image(jpeg, x, y, { width, height });
    const drawing = readDrawing(photo.drawing);
    if (drawing) ink(canvas, drawing, 'marker', width).draw(x, y);
    return;
  }
  const note = type.shrunkLine(
    i18n.t('This photo could not be read'),
    TEXT.wrong,
    Math.max(width, NARROWEST_NOTE),
  );
  note.draw(x + (width - note.width) / 2, y + (height - note.height) / 2);
}
