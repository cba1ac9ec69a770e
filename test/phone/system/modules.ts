// Native modules. Each is the default export of the file in ../modules that bears its name.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { DeviceEventEmitter } from 'react-native';

import { PLAIN_MODULES } from './plain-modules';

const modules = new Map();
const resets = [];

/** Each method becomes a `jest.fn`, so a test can see its calls, or change it until the test ends. */
function addNativeModule(name, double, reset = () => {}) {
  const spied = { ...double };
  for (const [key, method] of Object.entries(double)) {
    if (typeof method !== 'function') continue;
    const spy = (spied[key] = jest.fn(method));
    resets.push(() => spy.mockReset().mockImplementation(method));
  }
  resets.push(reset);
  modules.set(name, spied);
  return spied;
}

/** The module that React Native finds under this name, if any. */
export function nativeModule(name) {
  if (modules.has(name)) return modules.get(name);
  const file = join(__dirname, `../modules/${String(name)}.ts`);
  const { default: double, reset } = existsSync(file)
    ? jest.requireActual(file)
    : { default: PLAIN_MODULES[name] };
  return double && addNativeModule(name, double, reset);
}

export const resetNativeModules = () => resets.forEach(reset => reset());

/** Sends an event from a native module to JavaScript. */
export const emit = (event, ...details) =>
  DeviceEventEmitter.emit(event, ...details);
