import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '@app/device';

import { CameraView } from './CameraView';

export const camera: Camera = {
  async requestAccess() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined')
      await VisionCamera.requestCameraPermission();
    if (VisionCamera.cameraPermissionStatus !== 'authorized') return 'denied';
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.length > 0 ? 'granted' : 'noCamera';
  },
  openSettings: () => Linking.openSettings(),
  View: CameraView,
};
