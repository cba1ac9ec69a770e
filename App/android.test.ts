// The Android build cannot run here, so these check that the project's files agree with each other and with the libraries.
import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';

import { LANGUAGES, languageTag } from '@stowshot/data';

import app from './package.json';

const ROOT = path.resolve(import.meta.dirname, '..');
const MAIN = `${ROOT}/App/android/app/src/main`;
const KOTLIN = `${MAIN}/java/com/stowshot/app`;
const SPECS = `${ROOT}/App/native/specs`;

const found = (file, pattern) =>
  Array.from(readFileSync(file, 'utf8').matchAll(pattern), hit => hit[1]);
const inKotlin = pattern =>
  readdirSync(KOTLIN).flatMap(name => found(`${KOTLIN}/${name}`, pattern));
const setting = name =>
  found(
    `${ROOT}/App/android/build.gradle`,
    new RegExp(`${name} = "?([\\d.]+)`, 'g'),
  )[0];

const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'service',
}).parse(readFileSync(`${MAIN}/AndroidManifest.xml`));

test('a release is bundled afresh after a change to a workspace or a dependency', () => {
  const watched = found(
    `${ROOT}/App/android/app/build.gradle`,
    /inputs\.\w+\(.*"\$repository\/(.+?)"/g,
  );
  const workspaces = Object.keys(app.dependencies)
    .filter(name => name.startsWith('@stowshot/'))
    .map(name => realpathSync(`${ROOT}/node_modules/${name}`))
    .map(folder => path.relative(ROOT, folder).split(path.sep)[0]);
  expect(watched).toEqual(
    expect.arrayContaining([...workspaces, 'package-lock.json']),
  );
});

test('the libraries are told the Kotlin and the NDK that React Native brings', () => {
  const version = (library, name) =>
    found(
      `${ROOT}/node_modules/${library}/gradle/libs.versions.toml`,
      new RegExp(`^${name} = "(.+)"`, 'gm'),
    );
  expect(version('@react-native/gradle-plugin', 'kotlin')).toEqual([
    setting('kotlinVersion'),
  ]);
  expect(version('react-native', 'ndkVersion')).toEqual([
    setting('ndkVersion'),
  ]);
});

test.each(['minSdkVersion', 'compileSdkVersion'])(
  'no library asks for a higher %s',
  name => {
    const needs = Object.keys(app.dependencies)
      .map(name => `${ROOT}/node_modules/${name}/android/gradle.properties`)
      .filter(existsSync)
      .flatMap(file => found(file, new RegExp(`${name}=(\\d+)`, 'g')));
    expect(needs).not.toEqual([]);
    expect(Math.max(...needs)).toBeLessThanOrEqual(Number(setting(name)));
  },
);

test.each(readdirSync(SPECS))(
  'every call of %s reaches a registered module',
  file => {
    const spec = `${path.parse(file).name}Spec`;
    const [module] = inKotlin(new RegExp(`class (\\w+).* : ${spec}\\(`, 'g'));
    expect(inKotlin(new RegExp(`${spec}.NAME to ::(\\w+)`, 'g'))).toEqual([
      module,
    ]);
    expect(found(`${KOTLIN}/${module}.kt`, /override fun (\w+)/g)).toEqual(
      expect.arrayContaining(found(`${SPECS}/${file}`, /^ {2}(\w+)\(/gm)),
    );
  },
);

test('every service is declared, with the type and permissions that Android demands', () => {
  const services = manifest.application.service;
  expect(services.map(({ name }) => name.slice(1))).toEqual(
    inKotlin(/class (\w+) : Service\(/g),
  );

  const needed = [
    ...inKotlin(/(startForeground)\(/g).flatMap(() => [
      'FOREGROUND_SERVICE',
      'POST_NOTIFICATIONS',
    ]),
    ...inKotlin(/PARTIAL_(WAKE_LOCK)/g),
    ...services.map(
      ({ foregroundServiceType: type }) =>
        `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
    ),
  ];
  const held = manifest['uses-permission']
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  expect(held).toEqual(expect.arrayContaining(needed));
});

test('every resource that the Kotlin names exists', () => {
  const resources = [
    ...readdirSync(`${MAIN}/res/drawable`).map(
      file => `drawable.${path.parse(file).name}`,
    ),
    ...found(`${MAIN}/res/values/strings.xml`, /name="(\w+)"/g).map(
      name => `string.${name}`,
    ),
    ...found(`${MAIN}/res/values/styles.xml`, /<style name="(\w+)"/g).map(
      name => `style.${name}`,
    ),
  ];
  expect(resources).toEqual(
    expect.arrayContaining(inKotlin(/\bR\.(\w+\.\w+)/g)),
  );
});

test('the system offers each language for the app', () => {
  const config = manifest.application.localeConfig.slice(1);
  expect(found(`${MAIN}/res/${config}.xml`, /android:name="(.+?)"/g)).toEqual(
    LANGUAGES.map(languageTag),
  );
});

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'every string is translated into %s',
  language => {
    const parts = languageTag(language).split('-');
    const folder = parts.length > 1 ? ['b', ...parts].join('+') : language;
    const translated = `${MAIN}/res/values-${folder}/strings.xml`;
    const english = `${MAIN}/res/values/strings.xml`;
    const translatable = /<string name="(\w+)">/g;
    expect(found(translated, translatable)).toEqual(
      found(english, translatable),
    );
    for (const text of found(translated, />(.+)<\/string/g))
      expect(found(english, />(.+)<\/string/g)).not.toContain(text);
  },
);
