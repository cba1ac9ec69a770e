// Puts a double in place of the phone's native side. React Native, the libraries and the app run as they are.
import { format } from 'node:util';

import { sameBytes } from '../support/same-bytes';
import { scanCodesInImageAsync } from './doubles/barcode-scanner';
import { resetCamera } from './doubles/vision-camera';
import { abortRequests } from './modules/Networking';
import { stopApp } from './support/app';
import { collectWarnings, takeUnexpectedWarnings } from './support/warnings';
import { boot } from './system/boot';
import { eraseDisk } from './system/disk';
import { clearTimers, resetLifeCycle } from './system/life-cycle';
import { emit, resetNativeModules } from './system/modules';
import { resetNetwork } from './system/network';
import { DIMENSIONS } from './system/platform';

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
// React records a stack for every element that it makes, and Jest has each go a hundred calls deep.
Error.stackTraceLimit = 5;
expect.addEqualityTesters([sameBytes]);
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
  resetCamera();
  emit('didUpdateDimensions', DIMENSIONS);
  scanCodesInImageAsync.mockReset();
  jest
    .requireMock('react-native-vision-camera-ocr-plus')
    .PhotoRecognizer.mockReset();
  jest.restoreAllMocks();
  expect(takeUnexpectedWarnings()).toEqual([]);
});
afterAll(abortRequests);
afterAll(clearTimers);
