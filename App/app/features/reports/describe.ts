import { countOf, type ReportRun, type TemplateFields } from '@stowshot/data';

export const ABOUT_TEMPLATES =
  'A template sets the header, the tags and the photo layout of a report.';

export function describeLayout({
  columns,
  photosPerRow,
}: Pick<TemplateFields, 'columns' | 'photosPerRow'>): string {
  return `${countOf(columns.length, 'column')} · ${countOf(photosPerRow, 'photo')} per row`;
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
