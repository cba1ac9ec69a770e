import {
  countOf,
  type PaperSize,
  photosAbreast,
  type ReportLayout,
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
