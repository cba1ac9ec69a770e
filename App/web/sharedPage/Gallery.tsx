import { memo, type ReactElement } from 'react';
import { mdiFlag } from '@mdi/js';

import { i18n, readDrawing } from '@stowshot/data';

import { type Figure, nameOf, type OpenFigure } from './figures';
import { Glyph } from './Glyph';
import { Ink } from './Ink';
import { TimeLine } from './TimeLine';

/** A gallery of more photos than this shows them small, and loads their thumbnails. */
const MOST_LARGE = 30;

/** Width over height. A photo is shown whole, unless it is longer than a phone takes them. */
function shapeOf({ width, height }: Figure): number {
  return Math.min(Math.max(width / height, 3 / 4), 16 / 9);
}

// Memoised, so that opening the viewer does not draw thousands of tiles again.
export const Gallery = memo(function Gallery({
  figures,
  onOpen,
}: {
  figures: Figure[];
  onOpen: OpenFigure;
}): ReactElement {
  if (figures.length === 0)
    return (
      <p className="card empty muted">
        {i18n.t(
          'No photos yet. Open this link again once they have been taken.',
        )}
      </p>
    );

  const isDense = figures.length > MOST_LARGE;
  return (
    <section>
      <h2 className="part">
        {i18n.t('{count, plural, one {# photo} other {# photos}}', {
          count: figures.length,
        })}
      </h2>
      <div className={isDense ? 'gallery dense' : 'gallery'}>
        {figures.map(figure => {
          const shape = shapeOf(figure);
          const [flag] = figure.flags;
          // Photos grow in proportion to their shapes, so those in a row come to one height.
          // eslint-disable-next-line lingui/no-unlocalized-strings -- CSS
          const flex = `${100 * shape} 1 calc(${shape} * var(--row))`;
          // eslint-disable-next-line lingui/no-unlocalized-strings -- CSS
          const maxWidth = `calc(${shape} * var(--highest-row))`;
          return (
            <figure key={figure.id} style={{ flex, maxWidth }}>
              <button
                style={{ aspectRatio: shape }}
                onClick={() => onOpen(figure.number)}
              >
                <img
                  loading="lazy"
                  src={isDense ? figure.thumbUrl : figure.mediumUrl}
                  alt={nameOf(figure)}
                />
                <Ink
                  drawing={readDrawing(figure.drawing)}
                  pen="marker"
                  // eslint-disable-next-line lingui/no-unlocalized-strings -- SVG
                  preserveAspectRatio="xMidYMid slice"
                />
                {flag && (
                  <span className="flag">
                    <Glyph path={mdiFlag} />
                    {flag.title}
                  </span>
                )}
              </button>
              <figcaption>
                <strong>
                  <span className="citation">{figure.number}</span>{' '}
                  <bdi>{figure.stepName}</bdi>
                </strong>
                <TimeLine figure={figure} />
              </figcaption>
            </figure>
          );
        })}
      </div>
    </section>
  );
});
