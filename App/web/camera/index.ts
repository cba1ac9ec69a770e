import type { Camera } from '@app/device';

import { requestAccess } from './access';
import { CameraView } from './CameraView';
import { encoder } from './frames';

export function createCamera(): Camera {
  // Now, so that the shutter never depends on the connection.
  encoder.start();
  return { requestAccess, View: CameraView };
}
