import { stringify } from 'csv-stringify/browser/esm/sync';

import {
  describeDrawing,
  describeLocation,
  FIELD_LABELS,
  i18n,
  nameOfDamageType,
  plainTagValue,
  type Words,
  writeCell,
} from '@stowshot/data';

import { isSuspect } from '../clock/stamp';
import { refusalInWords } from '../outbox/operationOf';
import type { UnsentPhoto } from './unsentPhotos';

const HEADINGS = {
  file: () => i18n.t('File'),
  shipment: () => i18n.t('Shipment'),
  step: FIELD_LABELS.stepId,
  taken: () => i18n.t({ id: 'Taken [a photo, at a time]', message: 'Taken' }),
  imported: () =>
    i18n.t({ id: 'Imported [a photo, at a time]', message: 'Imported' }),
  by: () => i18n.t({ id: 'By [who took a photo]', message: 'By' }),
  tag: () => i18n.t({ id: 'Tag [noun]', message: 'Tag' }),
  value: () => i18n.t('Value'),
  tagRefused: () => i18n.t('Tag refused'),
  damaged: FIELD_LABELS.damaged,
  damage: FIELD_LABELS.damage,
  photoId: () => i18n.t('Photo id'),
  location: () => i18n.t('Location'),
  damageType: FIELD_LABELS.damageType,
  damageCount: FIELD_LABELS.damageCount,
  drawing: FIELD_LABELS.drawing,
} satisfies Record<string, Words>;

const asText = (value = ''): string => writeCell(value, true);

/** A row for each tag, and one for a photo that has none. `paths` lacks the photos that are not in the ZIP. */
export function tagTable(
  photos: readonly UnsentPhoto[],
  paths: ReadonlyMap<UnsentPhoto, string>,
): string {
  const rows = photos.flatMap(photo => {
    const { upload, tags, damage, drawing } = photo;
    const imported = upload.origin === 'gallery';
    const time = isSuspect(upload.basis)
      ? i18n.t('no earlier than {earliest}', { earliest: upload.madeAt })
      : upload.madeAt;
    return (tags.length > 0 ? tags : [undefined]).map(tag => ({
      file: paths.get(photo) ?? i18n.t('(not in this ZIP)'),
      shipment: asText(photo.shipment),
      step: asText(photo.step),
      taken: imported ? '' : time,
      imported: imported ? time : '',
      by: asText(photo.taker),
      tag: asText(tag?.label),
      value: asText(tag && plainTagValue(tag.kind, tag.value)),
      tagRefused: asText(tag?.entry && refusalInWords(tag.entry)),
      damaged: damage
        ? i18n.t({ id: 'yes [the photo shows damage]', message: 'yes' })
        : i18n.t({ id: 'no [the photo shows no damage]', message: 'no' }),
      damage: asText(damage?.note),
      photoId: upload.photoId,
      location: upload.location ? describeLocation(upload.location) : '',
      damageType: damage?.type ? nameOfDamageType(damage.type) : '',
      damageCount: damage?.count ?? '',
      drawing: drawing ? describeDrawing(drawing) : '',
    }));
  });
  return stringify(rows, {
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    header: true,
    columns: Object.entries(HEADINGS).map(([key, heading]) => ({
      key,
      header: heading(),
    })),
    record_delimiter: 'windows',
    escape_formulas: true,
    // A spreadsheet may split a bare cell at a semicolon or a tab too.
    quoted: true,
  });
}
