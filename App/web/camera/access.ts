import type { CameraAccess } from '@app/device';

import type { CameraInfo } from './lenses';

/** Ids and names are blank until the person has allowed the camera. */
export async function listCameras(): Promise<CameraInfo[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(device => device.kind === 'videoinput')
    .map((device: MediaDeviceInfo & Partial<InputDeviceInfo>) => ({
      deviceId: device.deviceId,
      label: device.label,
      // Firefox tells only through the name.
      facesBack:
        device.getCapabilities?.().facingMode?.includes('environment') ??
        /back/i.test(device.label),
    }));
}

export async function requestAccess(): Promise<CameraAccess> {
  try {
    // Spares opening the camera twice once it is allowed.
    if ((await listCameras()).some(camera => camera.label)) return 'granted';
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'noCamera';
  }
}
