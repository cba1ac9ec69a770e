// Builds both release bundles as Gradle and Xcode would, and checks all that needs no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import app from '../../App/package.json';
import { writeLicences } from './licences';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const ROOT = path.resolve(import.meta.dirname, '../..');
const MODULES = path.join(ROOT, 'node_modules');
const OUTPUT = path.join(ROOT, '.cache/phone');
const HERMES_FOLDERS: Record<string, string> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES = path.join(
  MODULES,
  'hermes-compiler/hermesc',
  HERMES_FOLDERS[process.platform] ?? 'linux64-bin',
  'hermesc',
);

// Stand-ins and test logins live in dev/ and test/, so a bundle made only of these holds none.
const SHIPPED =
  /^(App\/(index\.js|package\.json|app\/|common\/|native\/)|Data\/lib\/|.*node_modules\/)/;

function reactNative(...args: string[]): string {
  const cli = path.join(MODULES, 'react-native/cli.js');
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: path.join(ROOT, 'App'),
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function checkAutolinking(): void {
  const config = JSON.parse(reactNative('config')) as {
    project: Record<Platform, unknown>;
    dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  };
  const native = Object.keys(app.dependencies).filter(name =>
    existsSync(path.join(MODULES, name, 'android')),
  );
  for (const platform of PLATFORMS) {
    assert(config.project[platform], `No ${platform} project was found`);
    for (const name of native) {
      const linked = config.dependencies[name]?.platforms[platform];
      assert(linked, `${name} is not linked on ${platform}`);
    }
  }
  console.log(`${native.length} native packages are linked on both platforms`);
}

function sourcesOf(sourceMap: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sources: string[];
  };
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(ROOT, source).replaceAll(path.sep, '/'));
}

function checkSources(sources: string[]): void {
  const strays = sources.filter(source => !SHIPPED.test(source));
  assert(strays.length === 0, `These must not ship: ${strays.join(', ')}`);
}

function megabytes(file: string): string {
  return `${(statSync(file).size / 1e6).toFixed(1)} MB`;
}

/** Gives the files that went into the bundle. */
function build(platform: Platform): string[] {
  const script = path.join(OUTPUT, `${platform}.js`);
  const bytecode = path.join(OUTPUT, `${platform}.hbc`);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--assets-dest=${path.join(OUTPUT, platform)}`,
    `--sourcemap-output=${script}.map`,
  );
  const sources = sourcesOf(`${script}.map`);
  checkSources(sources);
  execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  console.log(`${platform}: ${megabytes(bytecode)} of Hermes bytecode`);
  return sources;
}

mkdirSync(OUTPUT, { recursive: true });
try {
  checkAutolinking();
  writeLicences(PLATFORMS.flatMap(build));
} catch (error) {
  // The message of a failed command holds its complaints.
  console.error((error as Error).message);
  process.exitCode = 1;
}
