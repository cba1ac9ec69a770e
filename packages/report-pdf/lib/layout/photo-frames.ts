import type { Photo } from '@stowshot/data';

import { sumOf } from '../lists';
import { COLOUR, GUTTER, RULE, TEXT } from '../style';
import type { Canvas } from './boxes';
import type { Block, PlacedPhoto } from './paginate';

/** A frame's height over its width: from a wide landscape to an upright phone photo. */
const SHAPE = { flattest: 9 / 16, tallest: 4 / 3 };
/** To fill a page, a frame may shrink to this share of its height, or to this many points if that is less. */
const SMALLEST = { share: 0.7, height: 230 };

function shapeOf({ width, height }: Photo): number {
  return Math.min(Math.max(height / width, SHAPE.flattest), SHAPE.tallest);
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

/** A row of photos in frames of one size. Portrait and landscape meet half-way, so that neither is lost in an empty frame. */
export function photoFrames(
  { doc }: Canvas,
  photos: readonly Photo[],
  width: number,
): Block {
  const fullHeight = (width * sumOf(photos, shapeOf)) / photos.length;
  const frames = (left: number, y: number, height: number): PlacedPhoto[] =>
    photos.map((photo, index) => ({
      photo,
      x: left + index * (width + GUTTER),
      y,
      width,
      height,
    }));
  return {
    height: fullHeight,
    slack: fullHeight - Math.min(fullHeight * SMALLEST.share, SMALLEST.height),
    photos: (left, top, height) => frames(left, top, height).map(centred),
    draw(left, top, height) {
      for (const { x } of frames(left, top, height))
        doc
          .rect(x, top, width, height)
          .lineWidth(RULE)
          .fillAndStroke(COLOUR.wash, COLOUR.rule);
    },
  };
}

export function drawPhoto(
  { doc, type }: Canvas,
  { x, y, width, height }: PlacedPhoto,
  jpeg: Buffer | null,
): void {
  if (jpeg) {
    doc.image(jpeg, x, y, { width, height });
    return;
  }
  const note = type.line('This photo could not be read', TEXT.wrong);
  note.draw(x + (width - note.width) / 2, y + (height - note.height) / 2);
}
