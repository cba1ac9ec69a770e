import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * How to start `<name>.child.ts`, which lies beside the calling module, as a process of its own. The build
 * puts every such file beside main.js. Run from source, it needs the TypeScript loader.
 */
export function childEntry(
  callerUrl: string,
  name: string,
): { filename: string; execArgv: string[] } {
  const extension = extname(callerUrl);
  const entry = new URL(`${name}.child${extension}`, callerUrl);
  const filename = fileURLToPath(entry);
  if (extension !== '.ts') return { filename, execArgv: [] };
  const loader = pathToFileURL(createRequire(callerUrl).resolve('tsx'));
  return { filename, execArgv: ['--import', loader.href] };
}
