import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const TEXT = /\.(html|js|css)$/;
/** The end of a script's name, which is a hash of its content. */
const HASH = /-[\w-]{8}(?=\.js\b)/g;
/** The hash by which the service worker knows that a page has changed. */
const REVISION = /(?<=revision:")/g;

/** A copy of the built website in which every script has another name, as after a build of other source. */
export async function copyAsNextVersion(built: string) {
  const folder = await mkdtemp(path.join(tmpdir(), 'stowshot-next-website-'));
  await cp(built, folder, {
    recursive: true,
    filter: file => !file.endsWith('.br'),
  });
  const files = await readdir(folder, { recursive: true });
  const assets = await readdir(path.join(folder, 'assets'));
  const hashes = new Set(assets.flatMap(name => name.match(HASH) ?? []));
  const renamed = (text: string) =>
    text.replace(HASH, hash =>
      hashes.has(hash) ? `${hash.slice(0, -4)}next` : hash,
    );

  for (const file of files.filter(name => TEXT.test(name))) {
    const text = renamed(await readFile(path.join(folder, file), 'utf8'));
    await rm(path.join(folder, file));
    await writeFile(
      path.join(folder, renamed(file)),
      file === 'sw.js' ? text.replace(REVISION, 'next') : text,
    );
  }
  return folder;
}
