import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';

import PDFDocument from 'pdfkit';

import {
  BRAND,
  columnIdsFor,
  indexItems,
  reportColumns,
  stepsOfShipment,
} from '@stowshot/data';

import type { ReportContent } from './content';
import type { Canvas } from './layout/boxes';
import { chaptersOf, figuresOf } from './layout/chapters';
import { cover } from './layout/cover';
import { flagList } from './layout/flag-list';
import { drawFooter } from './layout/footer';
import { type Block, type Page, paginate } from './layout/paginate';
import { drawPhoto } from './layout/photo-frames';
import { photoRows } from './layout/photo-rows';
import { type LoadPhoto, photoFeed } from './photos/fit-photos';
import { PAGE } from './style';
import { Typesetter } from './text/typesetter';

function createCanvas(content: ReportContent): Canvas {
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    pdfVersion: '1.4',
    displayTitle: true,
    lang: 'en',
    info: {
      Title: `${content.shipment.reference} photo report`,
      Author: content.organisation.name,
      Creator: BRAND.name,
      CreationDate: new Date(content.generatedAt),
    },
  });
  return { doc, type: new Typesetter(doc), content };
}

async function layOutPages(canvas: Canvas): Promise<Page[]> {
  const { content } = canvas;
  const { template, shipment, photos, allSteps, frozenSteps = [] } = content;
  const knownSteps = [...allSteps, ...frozenSteps];
  const items = indexItems(knownSteps);
  const steps = stepsOfShipment({ ...content, masterId: shipment.masterId });
  const heldIds = new Set(
    photos.flatMap(({ tags }) => tags.map(tag => tag.tagItemId)),
  );
  const columns = reportColumns(
    columnIdsFor(template.columns, items, steps, heldIds),
    knownSteps,
  );
  const chapters = chaptersOf(content, steps);
  const figures = figuresOf(chapters, items);

  const blocks: Block[] = cover(canvas, chapters);
  for (const part of [
    flagList(canvas, figures),
    photoRows(canvas, figures, columns),
  ]) {
    for (const row of part) {
      blocks.push(...row);
      await letOthersRun();
    }
  }
  return paginate(blocks);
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
 * is read, so only a few are in memory at a time. The stream fails if `loadPhoto` does.
 */
export async function renderReport(
  content: ReportContent,
  loadPhoto: LoadPhoto,
): Promise<{ pdf: Readable; pageCount: number }> {
  const canvas = createCanvas(content);
  const pages = await layOutPages(canvas);
  return {
    pdf: Readable.from(drawPages(canvas, pages, loadPhoto), {
      objectMode: false,
    }),
    pageCount: pages.length,
  };
}
