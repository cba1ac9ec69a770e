// Puts a double in place of each library's native half. The app's own code, App/native included, runs as it is.
import { NativeModules } from 'react-native';

import { netInfoModule } from './doubles/connection';

NativeModules.RNCNetInfo = netInfoModule;

jest.mock('../../App/native/specs/NativeDisk', () =>
  jest.requireActual('./doubles/disk'),
);
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./doubles/file-system'),
);
jest.mock('react-native-vision-camera', () =>
  jest.requireActual('./doubles/vision-camera'),
);
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  jest.requireActual('./doubles/barcode-scanner'),
);
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('./doubles/nitro-image'),
);
jest.mock('react-native-keychain', () =>
  jest.requireActual('./doubles/keychain'),
);
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  PhotoRecognizer: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: {},
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

// These libraries bring their own.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
