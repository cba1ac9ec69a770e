import 'pdfjs-dist/legacy/web/pdf_viewer.css';

// The legacy build is the one that runs on phone browsers a year or two old.
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {
  EventBus,
  GenericL10n,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { i18n } from '@stowshot/data';

GlobalWorkerOptions.workerSrc = workerUrl;

/** As wide as the container, up to a comfortable reading size. */
const FITTED = 'auto';
const ZOOM_STEPS = 3;

export interface Position {
  page: number;
  pageCount: number;
}

export interface Viewer {
  zoom(direction: 1 | -1): void;
  close(): void;
}

function namePages(container: HTMLDivElement): void {
  container
    .querySelectorAll('.page')
    .forEach((page, index) =>
      page.setAttribute(
        'aria-label',
        i18n.t('Page {page}', { page: index + 1 }),
      ),
    );
}

/** Shows a PDF in pdf.js's own viewer, which draws only the pages in view and lays selectable text over them. */
export function openViewer(
  container: HTMLDivElement,
  uri: string,
  onMove: (position: Position) => void,
  onError: (error: Error) => void,
): Viewer {
  const closing = new AbortController();
  const eventBus = new EventBus();
  const options = {
    container,
    eventBus,
    annotationMode: AnnotationMode.DISABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    abortSignal: closing.signal,
    // Given a translator, the viewer leaves its use to us, and does not name the pages in English.
    l10n: new GenericL10n(undefined),
  };
  const viewer = new PDFViewer(options);

  // A screen that another covers measures 0 wide.
  const fit = (): void => {
    if (container.clientWidth > 0) viewer.currentScaleValue = FITTED;
  };
  const report = (): void =>
    onMove({ page: viewer.currentPageNumber, pageCount: viewer.pagesCount });
  eventBus.on('pagesinit', () => namePages(container));
  eventBus.on('pagesinit', fit);
  eventBus.on('pagesinit', report);
  eventBus.on('pagechanging', report);
  // The border box, so that the scroll bar which zooming brings does not undo the zoom.
  const resizing = new ResizeObserver(fit);
  resizing.observe(container, { box: 'border-box' });

  const loading = getDocument({ url: uri, isEvalSupported: false });
  loading.promise
    .then(pdf => viewer.setDocument(pdf))
    .catch((error: Error) => {
      if (!closing.signal.aborted) onError(error);
    });

  return {
    zoom: direction => viewer.updateScale({ steps: direction * ZOOM_STEPS }),
    close() {
      resizing.disconnect();
      // @ts-expect-error -- Null is how pdf.js is told to stop drawing; its types leave that out.
      viewer.setDocument(null);
      closing.abort();
      void loading.destroy();
    },
  };
}
