import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

// Our own workspaces are TypeScript, so they are bundled. Everything else loads from node_modules.
const externalPackages = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[\w@]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@stowshot/')
        ? undefined
        : { path, external: true },
    );
  },
};

const [outdir = 'dist'] = process.argv.slice(2);

const { outputFiles } = await build({
  entryPoints: ['src/main.ts', 'src/verify.ts', 'src/**/*.child.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [externalPackages],
  write: false,
});

mkdirSync(outdir, { recursive: true });
// A server that runs meanwhile starts its child processes from these files, so an unchanged one is left alone.
for (const { path, text } of outputFiles)
  if (!existsSync(path) || readFileSync(path, 'utf8') !== text)
    writeFileSync(path, text);
