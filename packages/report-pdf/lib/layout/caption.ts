import {
  describeFlag,
  describeLocation,
  describePhotoTime,
  type Figure,
  type Flag,
  i18n,
  zoneOf,
} from '@stowshot/data';

import { nameIn, timeIn } from '../content';
import { COLOUR, GUTTER, TEXT } from '../style';
import type { TextStyle } from '../text/typesetter';
import {
  abreast,
  type Box,
  type Canvas,
  padded,
  shifted,
  stack,
} from './boxes';
import type { Density } from './cells';

/** In lines of its card. Past that a caption only names its flags, which page one has in full. */
const LONGEST_FLAGS = 2;

function flagWords(flags: readonly Flag[], lettersPerLine: number): string[] {
  const inFull = flags.map(describeFlag);
  // A Chinese character is as wide as two letters.
  const letters = inFull.join('').replace(/\p{sc=Han}/gu, '--').length;
  return letters <= LONGEST_FLAGS * lettersPerLine
    ? inFull
    : [...new Set(flags.map(flag => flag.title))];
}

/** A photo's number, who took it and when, and whatever is amiss with it. */
export function caption(
  { type, content }: Canvas,
  { caption: size, padding }: Density,
  { number, photo, flags }: Figure,
  cardWidth: number,
): Box {
  const width = cardWidth - 2 * padding.x;
  const strong = { ...TEXT.smallStrong, size };
  const index = type.line(String(number), { ...strong, colour: COLOUR.accent });
  const indent = index.width + GUTTER / 2;
  const name = type.label(
    nameIn(content, photo.takenBy),
    strong,
    width - indent,
  );
  const who = abreast([index, shifted(stack(name), indent)]);
  const time = describePhotoTime(photo, zoneOf(content));
  const small = { ...TEXT.small, size };
  const when = type.paragraph(time.text, small, width);
  const [beside] = when;
  const fitsOneLine =
    beside &&
    when.length === 1 &&
    name.every(line => indent + line.width + GUTTER + beside.width <= width);

  const notes = (texts: readonly string[], style: TextStyle): Box[] =>
    texts.flatMap(text =>
      type.paragraph(text, { ...style, size: size - 0.5 }, width),
    );
  const lateness = photo.addedAfterSubmission
    ? [
        i18n.t('Added after submission, {time}', {
          time: timeIn(content, photo.receivedAt),
        }),
      ]
    : [];
  return padded(
    stack([
      fitsOneLine
        ? abreast([who, shifted(beside, width - beside.width)])
        : stack([who, ...when]),
      ...notes([time.note ?? ''], TEXT.warning),
      ...notes(photo.location ? [describeLocation(photo.location)] : [], small),
      ...notes(flagWords(flags, (2 * width) / size), TEXT.wrong),
      ...notes(lateness, TEXT.warning),
    ]),
    { x: padding.x, y: padding.y + 1 },
  );
}
