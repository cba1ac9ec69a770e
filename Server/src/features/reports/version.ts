// A version is a hash of all that the printer is handed, less what is named here as never printed. So a field that
// a record gains counts by itself, and forgetting this file can only make a report out of date too soon.

import { hash } from 'node:crypto';

import {
  columnsFor,
  inEnglish,
  type Photo,
  type ReportColumn,
  reportColumns,
  type ReportTemplate,
  type Shipment,
  shownName,
  type Step,
  stepsOfShipment,
  type TagItem,
  zoneOf,
} from '@stowshot/data';

import { inLanguage } from '../../language';
import { fingerprint } from '../../utils/fingerprint';
import { type Facts, nameOf } from './content';

const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Fields are sorted, and empty ones left out, so that a release which adds one does not outdate every report. */
function inStandardForm(value: unknown): unknown {
  if (Buffer.isBuffer(value)) return hash('sha256', value);
  if (Array.isArray(value)) return value.map(inStandardForm);
  if (!value || typeof value !== 'object') return value;
  return Object.entries(value)
    .filter(([, field]) => (Array.isArray(field) ? field.length > 0 : !!field))
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([name, field]) => [name, inStandardForm(field)]);
}

export function digest(value: unknown): string {
  return fingerprint(inStandardForm(value));
}

const ofShipment = ({
  revision,
  updatedAt,
  coverPhotoIds,
  customerId,
  siteId,
  dueAt,
  hold,
  jobNo,
  ...printed
}: Shipment): object => printed;

const ofPhoto = ({ revision, ocrText, tags, ...printed }: Photo): object => ({
  ...printed,
  // By id, since they come in the order of today's master.
  tags: Object.fromEntries(
    tags.map(({ source, ...tag }) => [tag.tagItemId, tag]),
  ),
});

const ofItem = ({ required, order, ...printed }: TagItem): object => printed;

const ofStep = ({
  hint,
  minPhotos,
  order,
  archived,
  archivedItems,
  items,
  ...printed
}: Step): object => ({ ...printed, items: items.map(ofItem) });

const ofColumn = ({
  archived,
  item,
  step,
  title,
  ...printed
}: ReportColumn): object => ({
  ...printed,
  item: ofItem(item),
  step: step.name,
  title: title?.label,
});

/** The same for templates that print alike. */
export function layoutOf({
  id,
  name,
  runOnSubmit,
  createdAt,
  language,
  ...printed
}: ReportTemplate): string {
  // English is left out, as it is in the versions of reports that are older than languages.
  return digest({ ...printed, language: language !== 'en' && language });
}

function digestPrinted(facts: Facts, template: ReportTemplate | null): string {
  // Of the steps, labels and people, only those count that this report shows.
  const { allSteps, frozenSteps = [], formerLabels, people, ...rest } = facts;
  const { shipment, photos } = facts;
  const taggedIds = new Set(
    photos.flatMap(({ tags }) => tags.map(tag => tag.tagItemId)),
  );
  const printed = {
    ...rest,
    organisation: { ...facts.organisation, timeZone: zoneOf(facts) },
    shipment: ofShipment(shipment),
    photos: photos.map(ofPhoto),
    steps: stepsOfShipment({ ...facts, masterId: shipment.masterId }).map(
      ofStep,
    ),
    tagged: reportColumns([...taggedIds].sort(), [
      ...allSteps,
      ...frozenSteps,
    ]).map(ofColumn),
    columns: columnsFor(
      template?.layout === 'columns' ? template.columns : [],
      facts,
    ).map(ofColumn),
    layout: template && layoutOf(template),
  };
  const mentioned = new Set(JSON.stringify(printed).match(IDS));
  const names = inEnglish(() =>
    people.filter(({ id }) => mentioned.has(id)).map(shownName),
  );
  return digest([printed, names]);
}

/** The same in whatever language it is asked for. The template is null for an old report that has outlived its own. */
export function versionOf(
  facts: Facts,
  template: ReportTemplate | null,
): string {
  return inLanguage('en', () => digestPrinted(facts, template));
}

/** Whom a report names as having generated it. This is stored and compared, so "Former user" stays English. */
export function printedNameOf(facts: Facts, userId: string): string {
  return inLanguage('en', () => nameOf(facts, userId));
}
