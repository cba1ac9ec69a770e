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

await build({
  entryPoints: ['src/main.ts', 'src/verify.ts', 'src/**/*.child.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  plugins: [externalPackages],
  logLevel: 'info',
});
