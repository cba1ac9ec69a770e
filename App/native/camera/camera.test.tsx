import { fileURLToPath } from 'node:url';

import { createRef } from 'react';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';

import {
  cameraDevice,
  hardware,
  showCode,
  VisionCamera,
} from '../../../test/phone/doubles/vision-camera';
import { camera } from './camera';

const front = cameraDevice({ id: 'front', position: 'front' });
const main = cameraDevice();
const ultraWide = cameraDevice({ id: 'ultra', type: 'ultra-wide-angle' });
const untyped = cameraDevice({ type: 'unknown' });
const iosTriple = cameraDevice({
  id: 'triple',
  type: 'triple',
  physicalDevices: [ultraWide, main, cameraDevice({ type: 'telephoto' })],
  zoomLensSwitchFactors: [2, 6],
});
const androidDual = cameraDevice({
  id: 'dual',
  type: 'dual',
  physicalDevices: [untyped, untyped],
  minZoom: 0.62,
});

async function openCamera(devices, overrides = {}) {
  hardware.devices = devices;
  const props = {
    ref: createRef(),
    active: true,
    torch: false,
    photoSize: 'full',
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<camera.View {...props} />);
  await waitFor(() => expect(props.onReady).toHaveBeenCalled());
  return props;
}

const expectCamera = state =>
  waitFor(() => expect(hardware.open).toMatchObject(state));

test.each([
  ['an iPhone', [main, ultraWide, iosTriple], 'triple', 1, '0.5× 1× 3×'],
  [
    'an Android that joins its lenses',
    [front, androidDual, main],
    'dual',
    0.62,
    '0.6× 1×',
  ],
  [
    'an Android with separate lenses',
    [main, front, ultraWide],
    'ultra',
    1,
    'Wide 1×',
  ],
  ['a tablet with only a front camera', [front], 'front', 1, '1×'],
])('%s opens at its widest', async (_, devices, deviceId, zoom, labels) => {
  const { onReady } = await openCamera(devices);

  await expectCamera({ deviceId, zoom });
  const [{ lenses }] = onReady.mock.lastCall;
  expect(lenses.map(lens => lens.label).join(' ')).toBe(labels);
});

test('an operator switches lens, pinches, focuses and takes a JPEG', async () => {
  const { ref, onReady } = await openCamera([iosTriple]);

  act(() => ref.current.selectLens(onReady.mock.lastCall[0].lenses[1].id));
  await expectCamera({ zoom: 2 });
  act(() => [1.5, 2].forEach(ref.current.zoomBy));
  await expectCamera({ zoom: 6 });
  act(() => ref.current.zoomBy(100));
  await expectCamera({ zoom: 8 });
  act(() => ref.current.zoomBy(0.001));
  ref.current.focusAt({ x: 10, y: 20 });
  await expectCamera({ zoom: 1, focus: { x: 10, y: 20 } });

  const { uri } = await act(() => ref.current.takePicture());
  expect((await sharp(fileURLToPath(uri)).metadata()).format).toBe('jpeg');
});

test.each([
  ['standard', { width: 1920, height: 2560 }],
  ['full', { width: 3024, height: 4032 }],
])('the camera is asked for the %s size', async (photoSize, size) => {
  await openCamera([main], { photoSize });
  expect(hardware.outputs[0].targetResolution).toEqual(size);
});

test('the torch and zoom come back when the operator returns from tagging', async () => {
  const props = await openCamera([androidDual], { torch: true });

  screen.rerender(<camera.View {...props} active={false} />);
  expect(hardware.open).toBeNull();
  screen.rerender(<camera.View {...props} />);

  await expectCamera({ torch: 'on', zoom: 0.62 });
  expect(props.onError).not.toHaveBeenCalled();
});

test('codes are looked for only while someone wants them', async () => {
  const props = await openCamera([main]);
  expect(hardware.outputs).toHaveLength(1);

  const onCode = jest.fn();
  screen.rerender(<camera.View {...props} onCode={onCode} />);
  showCode(undefined);
  showCode('A1,B2');
  showCode(']C110LOT', 'code-128');
  showCode('\x1d10LOT\x1d3712', 'data-matrix');
  expect(onCode.mock.calls.flat()).toEqual([
    { symbology: 'qr', gs1: false, text: 'A1,B2' },
    { symbology: 'linear', gs1: true, text: '10LOT' },
    { symbology: 'matrix', gs1: true, text: '10LOT\x1d3712' },
  ]);
});

test.each([
  ['not-determined', 'authorized', [main], 'granted'],
  ['not-determined', 'denied', [main], 'denied'],
  ['denied', 'authorized', [main], 'denied'],
  ['restricted', 'authorized', [main], 'denied'],
  ['authorized', 'denied', [], 'noCamera'],
])(
  'permission %s, and %s if asked',
  async (status, answer, devices, access) => {
    hardware.devices = devices;
    VisionCamera.cameraPermissionStatus = status;
    VisionCamera.requestCameraPermission.mockImplementation(async () => {
      VisionCamera.cameraPermissionStatus = answer;
    });

    expect(await camera.requestAccess()).toBe(access);
  },
);
