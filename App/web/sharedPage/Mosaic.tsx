import { mdiFlag } from '@mdi/js';
import type { ReactElement } from 'react';

import { type Figure, nameOf, type OpenFigure } from './figures';
import { Glyph } from './Glyph';

/** The grid has six tracks, so that rows of one, two and three photos all fill it. */
const TRACKS = 6;
/** How many photos stand in each of the first rows. */
const FIRST_ROWS: Partial<Record<number, number[]>> = { 3: [1, 2], 4: [2, 2] };

/** How many photos share a row with each photo. What three to a row would leave over goes on top, larger. */
function rowSizes(count: number): number[] {
  const first = (FIRST_ROWS[count] ?? [count % 3]).flatMap(size =>
    Array<number>(size).fill(size),
  );
  return Array.from({ length: count }, (_, index) => first[index] ?? 3);
}

/** A step's only photo is shown whole, unless it is longer than a phone takes them. */
function shapeOf([only, ...others]: Figure[]): number {
  if (!only || others.length > 0) return 4 / 3;
  return Math.min(Math.max(only.width / only.height, 3 / 4), 16 / 9);
}

export function Mosaic({
  figures,
  onOpen,
}: {
  figures: Figure[];
  onOpen: OpenFigure;
}): ReactElement {
  const sizes = rowSizes(figures.length);
  const aspectRatio = shapeOf(figures);
  return (
    <div className="mosaic">
      {figures.map((figure, index) => {
        const inRow = sizes[index] ?? 1;
        const [flag] = figure.flags;
        return (
          <button
            key={figure.id}
            style={{ aspectRatio, gridColumn: `span ${TRACKS / inRow}` }}
            onClick={() => onOpen(figure)}
          >
            <img
              loading="lazy"
              src={inRow === 1 ? figure.mediumUrl : figure.thumbUrl}
              alt={nameOf(figure)}
            />
            {flag && (
              <span className="flag">
                <Glyph path={mdiFlag} />
                {flag.title}
              </span>
            )}
          </button>
        );
      })}
    </div>
  );
}
