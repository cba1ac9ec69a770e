import { stringify } from 'csv-stringify/browser/esm/sync';

import {
  describeDrawing,
  describeLocation,
  nameOfDamageType,
  plainTagValue,
  writeCell,
} from '@stowshot/data';

import { isSuspect } from '../clock/stamp';
import type { UnsentPhoto } from './unsentPhotos';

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
      ? `no earlier than ${upload.madeAt}`
      : upload.madeAt;
    return (tags.length > 0 ? tags : [undefined]).map(tag => ({
      File: paths.get(photo) ?? '(not in this ZIP)',
      Shipment: asText(photo.shipment),
      Step: asText(photo.step),
      Taken: imported ? '' : time,
      Imported: imported ? time : '',
      By: asText(photo.taker),
      Tag: asText(tag?.label),
      Value: asText(tag && plainTagValue(tag.kind, tag.value)),
      'Tag refused': asText(tag?.refusal),
      Damage: damage ? 'yes' : 'no',
      'Damage note': asText(damage?.note),
      'Photo id': upload.photoId,
      Location: upload.location ? describeLocation(upload.location) : '',
      'Damage type': damage?.type ? nameOfDamageType(damage.type) : '',
      'Damage count': damage?.count ?? '',
      Drawing: drawing ? describeDrawing(drawing) : '',
    }));
  });
  return stringify(rows, {
    // Without the mark, Excel does not read the file as UTF-8.
    bom: true,
    header: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // A spreadsheet may split a bare cell at a semicolon or a tab too.
    quoted: true,
  });
}
