import type { CameraAccess } from '@app/device';

import type { Capabilities } from './feed';
import type { CameraInfo } from './lenses';

/** Ids and names are blank until the person has allowed the camera. */
export async function listCameras(): Promise<CameraInfo[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(device => device.kind === 'videoinput')
    .map((device: MediaDeviceInfo & Partial<InputDeviceInfo>) => {
      const { deviceId, label } = device;
      const { facingMode, zoom }: Capabilities =
        device.getCapabilities?.() ?? {};
      // Firefox tells only through the name, which it does not translate.
      const facesBack =
        facingMode?.includes('environment') ?? /back/i.test(label);
      return { deviceId, label, facesBack, leastZoom: zoom?.min };
    });
}

export async function requestAccess(): Promise<CameraAccess> {
  // The shutter needs an OffscreenCanvas to encode its JPEG.
  if (!('OffscreenCanvas' in globalThis)) return 'oldBrowser';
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
