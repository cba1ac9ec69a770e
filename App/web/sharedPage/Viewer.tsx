import 'yet-another-react-lightbox/styles.css';
import './styles/viewer.css';

import { type ReactElement, useMemo } from 'react';
import {
  type ComponentProps,
  createModule,
  Lightbox,
  MODULE_CONTROLLER,
  type PluginProps,
  useLightboxState,
} from 'yet-another-react-lightbox';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';

import { describeFlag } from '@stowshot/data';

import { type Figure, nameOf, timeOf } from './figures';
import { TagList } from './TagList';

declare module 'yet-another-react-lightbox' {
  interface SlideImage {
    figure: Figure;
  }
}

function Facts({ figure }: { figure: Figure }): ReactElement {
  const { stepName, addedAfterSubmission, damage, tags } = figure;
  return (
    <>
      <h2>{stepName}</h2>
      <p className="caption">
        {timeOf(figure)}
        {addedAfterSubmission && (
          <span className="waiting"> · Added after submission</span>
        )}
      </p>
      {damage && (
        <p className="damage">
          {describeFlag({ title: 'Damage', detail: damage.note })}
        </p>
      )}
      <TagList key={figure.id} tags={tags} />
    </>
  );
}

/** Sets a photo's facts beside it, where they hide none of it. */
function WithFacts({ children, close }: ComponentProps): ReactElement {
  const { slides, currentIndex, currentSlide } = useLightboxState();
  return (
    <div className="viewer dark">
      <div className="stage">
        {children}
        <p className="counter">
          {currentIndex + 1} of {slides.length}
        </p>
      </div>
      <section
        className="facts"
        aria-label="About this photo"
        // It scrolls, so the keyboard must reach it. The lightbox hears only keys pressed on the photo.
        tabIndex={0}
        onKeyDown={({ key }) => key === 'Escape' && close()}
      >
        {currentSlide && <Facts figure={currentSlide.figure} />}
      </section>
    </div>
  );
}

function NotLoaded(): ReactElement {
  return (
    <p className="not-loaded">
      This photo did not load. Check your connection and reload the page.
    </p>
  );
}

function factsPlugin({ addParent }: PluginProps): void {
  addParent(MODULE_CONTROLLER, createModule('facts', WithFacts));
}

interface ViewerProps {
  figures: Figure[];
  first: Figure;
  onClose: () => void;
}

export function Viewer({ figures, first, onClose }: ViewerProps): ReactElement {
  const slides = useMemo(
    () =>
      figures.map(figure => ({
        src: figure.previewUrl,
        alt: nameOf(figure),
        figure,
      })),
    [figures],
  );
  return (
    <Lightbox
      open
      slides={slides}
      index={figures.indexOf(first)}
      close={onClose}
      plugins={[Zoom, factsPlugin]}
      labels={{ Lightbox: 'Photo viewer' }}
      render={{ iconError: NotLoaded }}
      carousel={{ finite: true, preload: 1, padding: 0 }}
      controller={{ closeOnPullDown: true }}
      zoom={{ maxZoomPixelRatio: 3, scrollToZoom: true }}
    />
  );
}
