import { memo, type ReactElement } from 'react';

import { countOf, type SharedShipment } from '@stowshot/data';

import { type Figure, type OpenFigure, timeOf } from './figures';
import { Mosaic } from './Mosaic';
import { TagList } from './TagList';

interface StepCardsProps {
  steps: SharedShipment['steps'];
  figures: Figure[];
  onOpen: OpenFigure;
}

// Memoised, so that opening the viewer does not draw thousands of tiles again.
export const StepCards = memo(function StepCards({
  steps,
  figures,
  onOpen,
}: StepCardsProps): ReactElement {
  if (figures.length === 0)
    return (
      <p className="card empty muted">
        No photos yet. Open this link again once they have been taken.
      </p>
    );

  const chapters = steps.map(step => ({
    ...step,
    photos: figures.filter(({ stepId }) => stepId === step.id),
  }));
  const bare = chapters.filter(({ photos }) => photos.length === 0);
  return (
    <>
      {chapters.map(
        ({ id, name, photos }) =>
          photos[0] && (
            <section key={id} className="card step">
              <header>
                <h2>{name}</h2>
                <p className="caption">
                  {photos.length > 1
                    ? countOf(photos.length, 'photo')
                    : timeOf(photos[0])}
                </p>
              </header>
              <TagList tags={photos.flatMap(photo => photo.tags)} />
              <Mosaic figures={photos} onOpen={onOpen} />
            </section>
          ),
      )}
      {bare.length > 0 && (
        <p className="caption aside">
          Not photographed: {bare.map(({ name }) => name).join(', ')}.
        </p>
      )}
    </>
  );
});
