import {
  i18n,
  type PaperSize,
  photosAbreast,
  type ReportLayout,
  type ReportTemplate,
  type Words,
} from '@stowshot/data';

export const ABOUT_TEMPLATES: Words = () =>
  i18n.t(
    'A template sets the header, the tags and the photo layout of a report.',
  );

export const LAYOUTS = {
  columns: {
    label: () => i18n.t({ id: 'Columns [a layout]', message: 'Columns' }),
    detail: () =>
      i18n.t('The tags that you choose, in cells under every photo.'),
  },
  checklist: {
    label: () => i18n.t('Checklist'),
    detail: () =>
      i18n.t(
        'Every answer on page one, then large photos. It prints every tag of any master.',
      ),
  },
} satisfies Record<ReportLayout, object>;

export const PAPERS = {
  a4: { label: () => 'A4', detail: () => i18n.t('210 × 297 mm') },
  letter: {
    label: () => i18n.t({ id: 'Letter [a paper size]', message: 'Letter' }),
    detail: () =>
      i18n.t({ id: '8.5 × 11 in [inches]', message: '8.5 × 11 in' }),
  },
} satisfies Record<PaperSize, object>;

export function describePerRow(count: number): string {
  return i18n.t('{count, plural, one {# photo} other {# photos}} per row', {
    count,
  });
}

export function describeLayout(template: ReportTemplate): string {
  return [
    template.layout === 'checklist'
      ? LAYOUTS.checklist.label()
      : i18n.t('{count, plural, one {# column} other {# columns}}', {
          count: template.columns.length,
        }),
    describePerRow(photosAbreast(template)),
    ...(template.paper === 'letter' ? [PAPERS.letter.label()] : []),
  ].join(' · ');
}
