import 'yet-another-react-lightbox/styles.css';
import './styles/viewer.css';

import { type ReactElement, useMemo } from 'react';
import {
  type ComponentProps,
  createModule,
  ImageSlide,
  type Labels,
  Lightbox,
  MODULE_CONTROLLER,
  type PluginProps,
  type RenderSlideProps,
  useLightboxState,
} from 'yet-another-react-lightbox';
import Zoom from 'yet-another-react-lightbox/plugins/zoom';

import {
  describeFlag,
  i18n,
  PREVIEW_SIDE,
  readDrawing,
  shrunkTo,
} from '@stowshot/data';

import { type Figure, nameOf } from './figures';
import { Ink } from './Ink';
import { TagList } from './TagList';
import { TimeLine } from './TimeLine';

declare module 'yet-another-react-lightbox' {
  interface SlideImage {
    figure: Figure;
  }
}

function placeAmong(index: number | string, total: number | string): string {
  return i18n.t(
    {
      id: '{index} of {total} [which photo is shown; no plural]',
      message: '{index} of {total}',
    },
    { index, total },
  );
}

function lightboxLabels(): Labels {
  return {
    Lightbox: i18n.t('Photo viewer'),
    'Photo gallery': i18n.t('Photo gallery'),
    Carousel: i18n.t({
      id: 'Carousel [of photos, for a screen reader]',
      message: 'Carousel',
    }),
    Slide: i18n.t({ id: 'Slide [one photo of a carousel]', message: 'Slide' }),
    // The lightbox fills in these two.
    '{index} of {total}': placeAmong('{index}', '{total}'),
    Previous: i18n.t({ id: 'Previous [photo]', message: 'Previous' }),
    Next: i18n.t({ id: 'Next [photo]', message: 'Next' }),
    Close: i18n.t('Close'),
    'Zoom in': i18n.t('Zoom in'),
    'Zoom out': i18n.t('Zoom out'),
  };
}

function Facts({ figure }: { figure: Figure }): ReactElement {
  return (
    <>
      <h2>{nameOf(figure)}</h2>
      <TimeLine figure={figure} />
      {figure.flags.map((flag, index) => (
        <p key={index} className="exception">
          {describeFlag(flag)}
        </p>
      ))}
      <TagList tags={figure.tags} />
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
        <p className="counter">{placeAmong(currentIndex + 1, slides.length)}</p>
      </div>
      <section
        className="facts"
        aria-label={i18n.t('About this photo')}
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
      {i18n.t(
        'This photo did not load. Check your connection and reload the page.',
      )}
    </p>
  );
}

/** What the lightbox zooms in place of its own picture, which it keeps for a photo without a drawing. */
function drawnSlide(props: RenderSlideProps): ReactElement | null {
  const { figure, width: maxWidth, height: maxHeight } = props.slide;
  const drawing = readDrawing(figure.drawing);
  return (
    drawing && (
      <>
        <ImageSlide {...props} render={{ iconError: NotLoaded }} />
        <Ink drawing={drawing} pen="marker" style={{ maxWidth, maxHeight }} />
      </>
    )
  );
}

function factsPlugin({ addParent }: PluginProps): void {
  addParent(MODULE_CONTROLLER, createModule('facts', WithFacts));
}

interface ViewerProps {
  figures: Figure[];
  /** The number of the photo to begin with. */
  first: number;
  onClose: () => void;
}

export function Viewer({ figures, first, onClose }: ViewerProps): ReactElement {
  const slides = useMemo(
    () =>
      figures.map(figure => ({
        src: figure.previewUrl,
        alt: nameOf(figure),
        ...shrunkTo(figure, PREVIEW_SIDE),
        figure,
      })),
    [figures],
  );
  return (
    <Lightbox
      open
      slides={slides}
      index={first - 1}
      close={onClose}
      plugins={[Zoom, factsPlugin]}
      labels={lightboxLabels()}
      render={{ iconError: NotLoaded, slide: drawnSlide }}
      carousel={{ finite: true, preload: 1, padding: 0 }}
      controller={{ closeOnPullDown: true }}
      zoom={{ maxZoomPixelRatio: 3, scrollToZoom: true }}
    />
  );
}
