import type { ComponentType, Ref } from 'react';

import type { CameraSize, ScannedCode } from '@stowshot/data';

import type { Picture } from './pictures';

export type CameraAccess = 'granted' | 'denied' | 'noCamera' | 'oldBrowser';

export interface Lens {
  id: string;
  /** As on a camera app's switch: 0.5×, 1×. */
  label: string;
}

export interface CameraAbilities {
  /** Widest first. The view opens on the first, zoomed all the way out. */
  lenses: Lens[];
  /** The open lens, from a view that closes and reopens to change lenses. */
  lensId?: string;
  canZoom: boolean;
  canFocus: boolean;
  hasTorch: boolean;
}

export interface CameraControls {
  /** A JPEG of the view's `photoSize`. */
  takePicture(): Promise<Picture>;
  selectLens(lensId: string): void;
  /** Multiplies the present zoom, within the camera's range. */
  zoomBy(factor: number): void;
  /** The point is measured from the view's top left corner. */
  focusAt(point: { x: number; y: number }): void;
}

export interface CameraViewProps {
  ref?: Ref<CameraControls>;
  /** False while another screen covers the view. */
  active: boolean;
  torch: boolean;
  photoSize: CameraSize;
  onReady: (abilities: CameraAbilities) => void;
  /** The camera has stopped, and takes no picture until the next `onReady`. */
  onClosed: () => void;
  onError: (error: Error) => void;
  /** While given, the view looks for the codes that `readCodes` reads. */
  onCode?: (code: ScannedCode) => void;
}

export interface Camera {
  /** Asks the person if they have not been asked yet. */
  requestAccess(): Promise<CameraAccess>;
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?(): Promise<void>;
  /** Fills its parent. */
  View: ComponentType<CameraViewProps>;
}
