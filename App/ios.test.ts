// Xcode cannot run here, so these check that the project's files agree with each other and with the libraries.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import { expect, test } from 'vitest';

import { LANGUAGES, languageTag } from '@stowshot/data';

import app from './package.json';

const at = file => path.join(import.meta.dirname, 'ios', file);
const read = file => readFileSync(at(file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(hit => hit[1]);

const info = plist.parse(read('Stowshot/Info.plist'));
const project = read('Stowshot.xcodeproj/project.pbxproj').replaceAll(
  / ?\/\*.*?\*\//g,
  '',
);

/** Follows the Sources phase through its build files to their paths, as Xcode does. */
function compiledFiles() {
  const field = (id, name) =>
    new RegExp(`${id} = {.* ${name} = (.+?);`).exec(project)[1];
  const [phase] = found(project, /PBXSourcesBuildPhase;[^(]+\(([^)]+)/g);
  return found(phase, /(\w+),/g).map(id => field(field(id, 'fileRef'), 'path'));
}
const compiled = compiledFiles().map(read).join('\n');

test('Xcode compiles every source file', () => {
  const sources = readdirSync(at('Stowshot'))
    .filter(name => /\.(swift|mm)$/.test(name))
    .map(name => `Stowshot/${name}`);
  expect(compiledFiles().sort()).toEqual(sources.sort());
});

test('iOS finds the scene delegate that it needs to launch the app', () => {
  const named =
    info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication.map(
      scene => scene.UISceneDelegateClassName,
    );
  const [written] = found(compiled, /class (\w+):.*UIWindowSceneDelegate/g);
  expect(named).toEqual([`$(PRODUCT_MODULE_NAME).${written}`]);
});

test.each(readdirSync(at('../native/specs')))(
  'every call of %s reaches a compiled class',
  file => {
    const spec = read(`../native/specs/${file}`);
    const [name] = found(spec, /getEnforcing<Spec>\('(\w+)'/g);
    const { className } = app.codegenConfig.ios.modules[name];
    expect(compiled).toContain(
      `@interface ${className} : NSObject <${path.parse(file).name}Spec>`,
    );
    expect(
      found(read(`Stowshot/${className}.mm`), /^- \([^)]+\)(\w+)/gm),
    ).toEqual(expect.arrayContaining(found(spec, /^ {2}(\w+)\(/gm)));
  },
);

test('the app and its pods are built for one iOS, which every library supports', () => {
  const [oldest] = found(read('Podfile'), /ios\W+'([\d.]+)'/g);
  expect(
    new Set(found(project, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g)),
  ).toEqual(new Set([oldest]));

  const needs = Object.keys(app.dependencies)
    .map(name => `../../node_modules/${name}`)
    .filter(folder => existsSync(at(folder)))
    .flatMap(folder => readdirSync(at(folder)).map(file => `${folder}/${file}`))
    .filter(file => file.endsWith('.podspec'))
    .flatMap(file =>
      found(read(file), /ios[\w.]*(?:,|:| =>?) ["']?(\d+\.\d+)/g),
    );
  expect(needs).not.toEqual([]);
  expect(Math.max(...needs)).toBeLessThanOrEqual(Number(oldest));
});

test.each(LANGUAGES.map(languageTag))(
  'every permission is explained in %s, in a file that Xcode copies',
  tag => {
    const file = `Stowshot/${tag}.lproj/InfoPlist.strings`;
    const texts = [...read(file).matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
    expect(texts.map(([, key]) => key)).toEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    );
    for (const [, key, text] of texts)
      expect(text === info[key], key).toBe(tag === 'en');

    const listAfter = opening =>
      found(project, new RegExp(`${opening}[^(]+\\(([^)]+)`, 'g'))[0];
    const idOf = fields => new RegExp(`(\\w+) = {${fields}`).exec(project)[1];
    const group = idOf('\\s+isa = PBXVariantGroup');
    expect(listAfter('knownRegions')).toMatch(new RegExp(`\\b${tag}"?,`));
    expect(listAfter('PBXVariantGroup;')).toContain(
      idOf(`.* path = "?${file}`),
    );
    expect(listAfter('PBXResourcesBuildPhase;')).toContain(
      idOf(`.* fileRef = ${group}`),
    );
  },
);
