import type { Camera } from '@app/device';

import { requestAccess } from './access';
import { CameraView } from './CameraView';

export const camera: Camera = { requestAccess, View: CameraView };
