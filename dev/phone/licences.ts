import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { inCheckout } from '../environment/checkout';

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
/** These hold the licences of the text and icon fonts, which are no part of a bundle. */
const FONT_PACKAGES = [
  'node_modules/@fontsource/ibm-plex-sans',
  'node_modules/@fontsource/ibm-plex-mono',
  'node_modules/@mdi/js',
];

function noticeOf(folder: string): string {
  const read = (file: string): string =>
    readFileSync(path.join(folder, file), 'utf8').trim();
  const { name, license } = JSON.parse(read('package.json')) as Record<
    'name' | 'license',
    string
  >;
  const texts = readdirSync(folder)
    .filter(file => /^(licen[cs]e|notice)/i.test(file))
    .map(read);
  return [`## ${name} (${license})`, ...texts].join('\n\n');
}

/** Writes the notices that both apps carry. The bundles' sources are paths from the checkout's root. */
export function writeLicences(sources: readonly string[]): void {
  const folders = new Set([
    ...FONT_PACKAGES,
    ...sources.flatMap(source => PACKAGE_FOLDER.exec(source)?.[0] ?? []),
  ]);
  const notices = new Set(
    [...folders].map(folder => noticeOf(inCheckout(folder))),
  );
  const ports = readFileSync(
    inCheckout('App/assets/PORTS-LICENSE.txt'),
    'utf8',
  );
  notices.add(`## sea-ports (MIT)\n\n${ports.trim()}`);
  writeFileSync(
    inCheckout('App/assets/licences.txt'),
    `${[...notices].sort().join('\n\n')}\n`,
  );
}
