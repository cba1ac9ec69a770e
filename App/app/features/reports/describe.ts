import {
  countOf,
  type PaperSize,
  photosAbreast,
  type ReportLayout,
  type ReportRun,
  type ReportTemplate,
} from '@stowshot/data';

export const ABOUT_TEMPLATES =
  'A template sets the header, the tags and the photo layout of a report.';

export const LAYOUTS = {
  columns: {
    label: 'Columns',
    detail: 'The tags that you choose, in cells under every photo.',
  },
  checklist: {
    label: 'Checklist',
    detail:
      'Every answer on page one, then large photos. It prints every tag of any master.',
  },
} satisfies Record<ReportLayout, object>;

export const PAPERS = {
  a4: { label: 'A4', detail: '210 × 297 mm' },
  letter: { label: 'Letter', detail: '8.5 × 11 in' },
} satisfies Record<PaperSize, object>;

export function describeLayout(template: ReportTemplate): string {
  return [
    template.layout === 'checklist'
      ? LAYOUTS.checklist.label
      : countOf(template.columns.length, 'column'),
    `${countOf(photosAbreast(template), 'photo')} per row`,
    ...(template.paper === 'letter' ? [PAPERS.letter.label] : []),
  ].join(' · ');
}

/** In the decimal units that mail services use for their limits. */
export function describeFile({
  pageCount,
  sizeBytes,
}: Pick<ReportRun, 'pageCount' | 'sizeBytes'>): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  const size =
    kilobytes < 1000
      ? `${kilobytes} kB`
      : `${(kilobytes / 1000).toFixed(1)} MB`;
  return `${countOf(pageCount, 'page')} · ${size}`;
}
