import type { Readable } from 'node:stream';

import {
  changesInWords,
  describeDeed,
  describeDrawing,
  describeMismatch,
  describePhotoTime,
  formatInZone,
  type HistoryEntry,
  i18n,
  mismatchOfTag,
  nameOfDamageType,
  type PhotoTag,
  plainTagValue,
  presentTag,
  type TagKind,
  UNKNOWN_ITEM,
  type ValueChange,
  withTitle,
  writeCell,
} from '@stowshot/data';

import type { MemberContext } from '../../http/handler';
import { type CsvRow, toCsv } from '../../utils/csv';
import { historyUpTo } from '../history/queries';
import type { ExportContent } from './content';
import { historyHeadings, tagHeadings } from './headings';

function yesOrNo(answer: boolean): string {
  return answer
    ? i18n.t({ id: 'yes [in a table’s cell]', message: 'yes' })
    : i18n.t({ id: 'no [in a table’s cell]', message: 'no' });
}

const AMOUNT = /^(0|[1-9]\d{0,10})([.,]\d+)?$/;

/** A spreadsheet may calculate with an amount, but must not turn 007 into 7 or round a long serial. */
function valueCell(
  kind: TagKind | undefined,
  value: string | null,
): string | null {
  return (
    value &&
    writeCell(
      plainTagValue(kind ?? 'text', value),
      kind !== 'number' || !AMOUNT.test(value),
    )
  );
}

/** To a spreadsheet, a payload of 28.310 would be 28.31. */
function marksThousands({ value, quantity }: PhotoTag): boolean {
  return !!quantity && quantity.amount !== Number(value.replace(',', '.'));
}

/** A photo without tags, or an entry without changes, still gets a row. */
function atLeastOne<Item>(items: Item[]): (Item | undefined)[] {
  return items.length > 0 ? items : [undefined];
}

function* tagRows({
  photos,
  items,
  takerNames,
  mismatches,
  timeZone,
}: ExportContent): Generator<CsvRow> {
  function mismatchIn(tag: PhotoTag): string | undefined {
    const kind = items.get(tag.tagItemId)?.kind ?? 'text';
    const mismatch = mismatchOfTag(mismatches, kind, tag);
    return mismatch && describeMismatch(mismatch);
  }
  for (const photo of photos) {
    const time = describePhotoTime(photo, 'UTC');
    const localTime = `${describePhotoTime(photo, timeZone).text} ${timeZone}`;
    yield* atLeastOne(photo.tags).map(tag => [
      photo.path,
      photo.stepName,
      tag && items.get(tag.tagItemId)?.label,
      tag &&
        valueCell(
          marksThousands(tag) ? 'text' : items.get(tag.tagItemId)?.kind,
          tag.value,
        ),
      tag?.source,
      tag && yesOrNo(tag.valid),
      takerNames.get(photo.takenBy),
      time.kind === 'taken' && !time.doubtful ? photo.takenAt : null,
      photo.receivedAt,
      photo.origin,
      yesOrNo(photo.addedAfterSubmission),
      yesOrNo(photo.damage !== null),
      photo.damage?.note,
      photo.id,
      photo.sha256,
      photo.number,
      tag && items.get(tag.tagItemId)?.fullLabel,
      [time.text, 'UTC'].join(' '),
      time.kind === 'fileDated' ? photo.takenAt : null,
      yesOrNo(time.doubtful),
      photo.notBefore,
      photo.deviceTime,
      photo.location?.latitude,
      photo.location?.longitude,
      photo.location?.accuracy,
      tag && mismatchIn(tag),
      tag &&
        valueCell(
          'text',
          presentTag(items.get(tag.tagItemId) ?? UNKNOWN_ITEM, tag).text,
        ),
      photo.damage?.type && nameOfDamageType(photo.damage.type),
      photo.damage?.count,
      photo.drawing && describeDrawing(photo.drawing),
      localTime,
    ]);
  }
}

function changesOf(entry: HistoryEntry): Omit<ValueChange, 'field'>[] {
  const { replaced } = entry;
  const changes = changesInWords(entry);
  if (!replaced) return changes;
  return [
    {
      label: i18n.t('Photo id'),
      kind: 'text',
      from: replaced.id,
      to: entry.photoId,
    },
    { label: 'SHA-256', kind: 'text', from: replaced.sha256, to: entry.sha256 },
    ...changes,
  ];
}

async function* historyRows(
  context: MemberContext,
  { photos, lastEntry, timeZone }: ExportContent,
): AsyncGenerator<CsvRow> {
  if (!lastEntry) return;
  const filed = new Map(photos.map(photo => [photo.id, photo]));
  for await (const entry of historyUpTo(context, lastEntry)) {
    const deed = describeDeed(entry);
    const photo = filed.get(entry.photoId ?? '');
    yield* atLeastOne(changesOf(entry)).map(change => [
      entry.at,
      entry.byName,
      entry.action,
      entry.sentByName
        ? i18n.t('{deed} (sent by {name})', { deed, name: entry.sentByName })
        : deed,
      change?.label,
      change && valueCell(change.kind, change.from),
      change && valueCell(change.kind, change.to),
      photo?.path,
      entry.photoId,
      entry.sha256,
      photo?.number,
      change && withTitle(change),
      entry.doneAt,
      `${formatInZone(entry.at, timeZone)} ${timeZone}`,
    ]);
  }
}

export function tagTable(content: ExportContent): Readable {
  return toCsv(tagHeadings(), tagRows(content));
}

export function historyTable(
  context: MemberContext,
  content: ExportContent,
): Readable {
  return toCsv(historyHeadings(), historyRows(context, content));
}
