import type { Readable } from 'node:stream';

import {
  describeDeed,
  type HistoryEntry,
  type ValueChange,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { type CsvRow, toCsv } from '../../utils/csv';
import { historyUpTo } from '../history/queries';
import type { ExportContent } from './content';

const TAG_COLUMNS = [
  'File',
  'Step',
  'Tag',
  'Value',
  'Source',
  'Valid',
  'Taken by',
  'Taken',
  'Received',
  'Origin',
  'Added after submission',
  'Damage',
  'Damage note',
  'Photo id',
  'SHA-256',
];
const HISTORY_COLUMNS = [
  'Time',
  'By',
  'Action',
  'Description',
  'Field',
  'Old value',
  'New value',
  'File',
  'Photo id',
  'SHA-256',
];

function yesOrNo(answer: boolean): string {
  return answer ? 'yes' : 'no';
}

/** A photo without tags, or an entry without changes, still gets a row. */
function atLeastOne<Item>(items: Item[]): (Item | undefined)[] {
  return items.length > 0 ? items : [undefined];
}

function* tagRows({
  photos,
  items,
  takerNames,
}: ExportContent): Generator<CsvRow> {
  for (const photo of photos) {
    yield* atLeastOne(photo.tags).map(tag => [
      photo.path,
      photo.stepName,
      tag && items.get(tag.tagItemId)?.label,
      tag?.value,
      tag?.source,
      tag && yesOrNo(tag.valid),
      takerNames.get(photo.takenBy),
      photo.imported ? null : photo.takenAt,
      photo.receivedAt,
      photo.origin,
      yesOrNo(photo.addedAfterSubmission),
      yesOrNo(photo.damage !== null),
      photo.damage?.note,
      photo.id,
      photo.sha256,
    ]);
  }
}

function changesOf(
  entry: HistoryEntry,
): Pick<ValueChange, 'label' | 'from' | 'to'>[] {
  const { replaced, changes } = entry;
  if (!replaced) return changes;
  return [
    { label: 'Photo id', from: replaced.id, to: entry.photoId },
    { label: 'SHA-256', from: replaced.sha256, to: entry.sha256 },
    ...changes,
  ];
}

async function* historyRows(
  context: MemberContext,
  { photos, lastEntry }: ExportContent,
): AsyncGenerator<CsvRow> {
  if (!lastEntry) return;
  const paths = new Map(photos.map(photo => [photo.id, photo.path]));
  for await (const entry of historyUpTo(context, lastEntry)) {
    const deed = describeDeed(entry);
    yield* atLeastOne(changesOf(entry)).map(change => [
      entry.at,
      entry.byName,
      entry.action,
      entry.sentByName ? `${deed} (sent by ${entry.sentByName})` : deed,
      change?.label,
      change?.from,
      change?.to,
      entry.photoId && paths.get(entry.photoId),
      entry.photoId,
      entry.sha256,
    ]);
  }
}

export function tagTable(content: ExportContent): Readable {
  return toCsv(TAG_COLUMNS, tagRows(content));
}

export function historyTable(
  context: MemberContext,
  content: ExportContent,
): Readable {
  return toCsv(HISTORY_COLUMNS, historyRows(context, content));
}
