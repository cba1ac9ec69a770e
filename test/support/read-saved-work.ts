import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

/** What a ZIP from "Save to device" holds. */
export function readSavedWork(zip: Uint8Array) {
  const { 'tags.csv': table, ...files } = unzipSync(new Uint8Array(zip));
  return {
    paths: Object.keys(files),
    photos: Object.values(files).map(bytes => Buffer.from(bytes)),
    rows: parse(Buffer.from(table), { bom: true, columns: true }),
  };
}
