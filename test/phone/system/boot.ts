// Does what a phone does before it runs the app's bundle.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { nativeFabricUIManager } from './fabric';
import { TIMERS } from './life-cycle';
import { nativeModule } from './modules';

const VIEWS = join(__dirname, '../views');

export function boot() {
  for (const file of readdirSync(VIEWS)) jest.requireActual(join(VIEWS, file));
  // A phone schedules React's work natively, also out of view. Loaded now, the scheduler keeps Node's timers.
  jest.requireActual('scheduler');

  delete globalThis.crypto;
  // Or React would describe every render for a profiler.
  console.timeStamp = undefined;
  Object.assign(globalThis, TIMERS, {
    __nativeComponentRegistry__hasComponent: () => true,
    HermesInternal: { hasPromise: () => true },
    nativeFabricUIManager,
    nativeModuleProxy: new Proxy({}, { get: (_, name) => nativeModule(name) }),
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$registerCallableModule() {},
  });
  jest.requireActual('@react-native/js-polyfills/error-guard');
  const withDeveloperTools = false;
  jest
    .requireActual(
      'react-native/src/private/setup/setUpDefaultReactNativeEnvironment',
    )
    .default(withDeveloperTools);
  // React Native's fetch and Request load each other. As esbuild translates them, fetch must come first.
  void globalThis.fetch;

  // When a test file ends Jest reads every global, which would make the lazy ones load React Native anew.
  for (const [name, property] of Object.entries(
    Object.getOwnPropertyDescriptors(globalThis),
  ))
    if (property.get)
      Object.defineProperty(globalThis, name, {
        ...property,
        enumerable: false,
      });
}
