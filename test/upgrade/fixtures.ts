import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

// All three test runners start in the checkout's root, and Jest has no import.meta.
const FOLDER = resolve('test/upgrade');

/** One folder for each release whose stored data must still open. */
export const FORMATS = readdirSync(FOLDER).filter(name =>
  name.startsWith('format-'),
);

export const pathIn = (format: string, file: string) =>
  join(FOLDER, format, file);

export const bytesIn = (format: string, file: string) =>
  readFileSync(pathIn(format, file));

/** Reads a JSON file of a fixture. `swaps` are those of the restored site, which has another address. */
export function readFixture(
  format: string,
  name: string,
  swaps: Record<string, string> = {},
) {
  let text = String(bytesIn(format, `${name}.json`));
  for (const [recorded, present] of Object.entries(swaps))
    text = text.replaceAll(recorded, present);
  return JSON.parse(text);
}
