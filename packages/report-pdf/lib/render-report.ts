import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import PDFDocument from 'pdfkit';

import {
  BRAND,
  chaptersOf,
  columnsFor,
  i18n,
  languageTag,
  lookUp,
  summarise,
} from '@stowshot/data';

import type { ReportContent } from './content';
import { answerList } from './layout/answer-list';
import type { Canvas } from './layout/boxes';
import { columnTables } from './layout/column-tables';
import { cover } from './layout/cover';
import { exceptionList } from './layout/exception-list';
import { fingerprint } from './layout/fingerprint';
import { drawFooter } from './layout/footer';
import { ownValues } from './layout/own-values';
import { type Block, type Page, paginate } from './layout/paginate';
import { drawPhoto } from './layout/photo-frames';
import { photoRows } from './layout/photo-rows';
import { verdictPanel } from './layout/verdict-panel';
import { type LoadPhoto, photoFeed } from './photos/fit-photos';
import { FOOTER_HEIGHT, MARGIN, PAPERS } from './style';
import { Typesetter } from './text/typesetter';

function createCanvas(content: ReportContent): Canvas {
  const [width, height] = lookUp(PAPERS, content.template.paper) ?? PAPERS.a4;
  const doc = new PDFDocument({
    size: [width, height],
    autoFirstPage: false,
    pdfVersion: '1.4',
    displayTitle: true,
    lang: languageTag(i18n.language),
    info: {
      Title: i18n.t('{reference} photo report', {
        reference: content.shipment.reference,
      }),
      Author: content.organisation.name,
      Creator: BRAND.name,
      CreationDate: new Date(content.generatedAt),
    },
  });
  const body = {
    width: width - 2 * MARGIN,
    height: height - MARGIN - FOOTER_HEIGHT,
  };
  return { doc, type: new Typesetter(doc), content, body };
}

function* partsOf(canvas: Canvas): Generator<Block[]> {
  const { content } = canvas;
  const chapters = chaptersOf(content);
  const { verdict, exceptions, steps } = summarise(content, chapters);

  yield cover(canvas);
  yield verdictPanel(canvas, verdict);
  yield* exceptionList(canvas, exceptions);
  if (content.template.layout === 'checklist') {
    yield* answerList(canvas, steps);
    yield* photoRows(canvas, chapters, cards => ownValues(canvas, cards));
  } else {
    const columns = columnsFor(content.template.columns, content);
    yield* photoRows(canvas, chapters, cards =>
      columnTables(canvas, cards, columns),
    );
  }
  yield fingerprint(canvas);
}

async function layOutPages(
  canvas: Canvas,
  signal?: AbortSignal,
): Promise<Page[]> {
  const blocks: Block[] = [];
  for (const part of partsOf(canvas)) {
    blocks.push(...part);
    await letOthersRun();
    signal?.throwIfAborted();
  }
  return paginate(canvas, blocks);
}

/** pdfkit never waits for its reader, so a page is drawn only once the one before has been taken. */
async function* drawPages(
  canvas: Canvas,
  pages: readonly Page[],
  loadPhoto: LoadPhoto,
): AsyncGenerator<Buffer> {
  const { doc } = canvas;
  const jpegFor = photoFeed(
    pages.flatMap(page => page.photos),
    loadPhoto,
  );
  for (const [index, page] of pages.entries()) {
    doc.addPage();
    page.draw();
    for (const place of page.photos)
      drawPhoto(canvas, place, await jpegFor(place));
    drawFooter(canvas, index + 1, pages.length);
    while (doc.readableLength > 0) yield doc.read() as Buffer;
    await letOthersRun();
  }
  doc.end();
  yield* doc as AsyncIterable<Buffer>;
}

/**
 * Lays a report out, which needs no pixels, and returns its PDF as a stream. Photos are loaded as the stream
 * is read, so only a few are in memory at a time. The stream fails if `loadPhoto` does. The signal stops the layout.
 * It is in the present language, which must still hold while the stream is read.
 */
export async function renderReport(
  content: ReportContent,
  loadPhoto: LoadPhoto,
  signal?: AbortSignal,
): Promise<{ pdf: Readable; pageCount: number }> {
  const canvas = createCanvas(content);
  const pages = await layOutPages(canvas, signal);
  return {
    pdf: Readable.from(drawPages(canvas, pages, loadPhoto), {
      objectMode: false,
    }),
    pageCount: pages.length,
  };
}
