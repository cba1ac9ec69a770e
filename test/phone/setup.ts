// Puts a double in place of the phone's native side. React Native, the libraries and the app run as they are.
import { format } from 'node:util';

import { abortRequests } from './modules/Networking';
import { stopApp } from './support/app';
import { collectWarnings, takeUnexpectedWarnings } from './support/warnings';
import { boot } from './system/boot';
import { eraseDisk } from './system/disk';
import { clearTimers, resetLifeCycle } from './system/life-cycle';
import { resetNativeModules } from './system/modules';
import { resetNetwork } from './system/network';

// These libraries hand out C++ objects, not native modules, so their doubles stand in for the whole library.
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./doubles/vision-camera'),
);
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  jest.requireActual('./doubles/barcode-scanner'),
);
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('./doubles/nitro-image'),
);
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  PhotoRecognizer: jest.fn(),
}));

boot();
// Without it, the renderer of React Native Testing Library calls itself deprecated.
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

collectWarnings();
// React Native announces every start.
const { log } = console;
console.log = (...words) =>
  /^Running "/.test(format(...words)) || log(...words);

// Every test gets a new phone, and fails on a warning.
afterEach(async () => {
  await stopApp();
  resetLifeCycle();
  resetNetwork();
  await eraseDisk();
  resetNativeModules();
  expect(takeUnexpectedWarnings()).toEqual([]);
});
afterAll(abortRequests);
afterAll(clearTimers);
