// The camera as strict as on Android: closed, it refuses every request, and it forgets its zoom and torch.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import sharp from 'sharp';

import { writeTemporaryFile } from '../system/disk';

export function cameraDevice(traits = {}) {
  return {
    id: 'main',
    position: 'back',
    type: 'wide-angle',
    physicalDevices: [],
    zoomLensSwitchFactors: [],
    minZoom: 1,
    maxZoom: 8,
    hasTorch: true,
    supportsFocusMetering: true,
    ...traits,
  };
}

const newHardware = () => ({
  devices: [cameraDevice()],
  open: null,
  outputs: [],
  /** The JPEG that the lens sees. */
  scene: undefined,
  /** A shot lasts until this promise resolves. */
  exposure: undefined,
});

/** What a test sets up, and the state that the app has put the camera in. */
export const hardware = newHardware();

export const resetCamera = () => Object.assign(hardware, newHardware());

export const VisionCamera = {
  cameraPermissionStatus: 'authorized',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => ({ cameraDevices: hardware.devices }),
};

export const useCameraDevices = () => hardware.devices;

export const usePhotoOutput = ({
  containerFormat,
  targetResolution = { width: 3024, height: 4032 },
}) => ({
  targetResolution,
  async capturePhotoToFile() {
    await hardware.exposure;
    if (!hardware.open) throw new Error('Camera is closed.');
    const create = { width: 40, height: 30, channels: 3, background: 'teal' };
    const bytes =
      hardware.scene ??
      (await sharp({ create }).toFormat(containerFormat).toBuffer());
    return { filePath: await writeTemporaryFile(bytes) };
  },
});

async function request(change) {
  if (!hardware.open) throw new Error('Camera is not active');
  Object.assign(hardware.open, change);
}

export function Camera({ ref, device, isActive, outputs, onStarted }) {
  hardware.outputs = outputs;
  useImperativeHandle(ref, () => ({
    focusTo: focus => request({ focus }),
    controller: {
      minZoom: device.minZoom,
      maxZoom: device.maxZoom,
      setZoom: zoom => request({ zoom }),
      setTorchMode: torch => request({ torch }),
    },
  }));

  const open = useEffectEvent(() => {
    hardware.open = { deviceId: device.id, zoom: 1, torch: 'off' };
    onStarted();
  });
  useEffect(() => {
    if (!isActive) return;
    const opening = setTimeout(() => open());
    return () => {
      clearTimeout(opening);
      hardware.open = null;
    };
  }, [device, isActive]);
  return null;
}

export function showCode(rawValue, format = 'qr-code') {
  for (const output of hardware.outputs)
    output.onBarcodeScanned?.([{ rawValue, format }]);
}
