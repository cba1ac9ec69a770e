import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { clamp } from 'es-toolkit';
import {
  Camera,
  type CameraRef,
  type PhotoOutputOptions,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { type CameraSize, STANDARD_PHOTO } from '@stowshot/data';

import type { CameraViewProps } from '@app/device';
import { useAppInView } from '@app/hooks/useAppInView';
import { useWorded } from '@app/language';

import { uriOf } from '../files';
import { CODE_FORMATS, toScannedCodes } from '../recognition/codes';
import { lensesOf } from './lenses';

// Android rejects a zoom, torch or focus request that a newer one overtakes, or that finds the camera
// closed. The library's `zoom` and `torchMode` props would report each of those as a failed camera.
const overtaken = (): void => undefined;

// The camera takes the nearest size that it has. These are constants because a new object would reconfigure it.
const OUTPUTS: Record<CameraSize, Partial<PhotoOutputOptions>> = {
  standard: {
    targetResolution: {
      width: (STANDARD_PHOTO.longestSide * 3) / 4,
      height: STANDARD_PHOTO.longestSide,
    },
    quality: STANDARD_PHOTO.quality,
  },
  // The library's default is 12 megapixels.
  full: {},
};

export function CameraView({
  ref,
  active,
  torch,
  photoSize,
  onReady,
  onClosed,
  onError,
  onCode,
}: CameraViewProps): ReactElement | null {
  const devices = useCameraDevices();
  const lenses = useWorded(() => lensesOf(devices), [devices]);
  const [chosen, choose] = useState<{ lensId: string; zoom: number }>();
  const lens = lenses.find(({ id }) => id === chosen?.lensId) ?? lenses[0];
  const zoom = chosen?.zoom ?? lens?.zoom ?? 1;

  // A camera forgets its zoom and torch when it stops, so both are set again at every start.
  const camera = useRef<CameraRef>(null);
  const [starts, countStart] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    camera.current?.controller?.setZoom(zoom).catch(overtaken);
  }, [zoom, starts]);
  useEffect(() => {
    camera.current?.controller
      ?.setTorchMode(torch ? 'on' : 'off')
      .catch(overtaken);
  }, [torch, starts]);

  // On Android the library would keep the camera, and its torch, running in a pocket.
  const inView = useAppInView();
  // Stopping the camera drops any shot that it is still taking.
  const [shotsUnderWay, setShotsUnderWay] = useState(0);

  // iOS would write HEIC by default.
  const photos = usePhotoOutput({
    ...OUTPUTS[photoSize],
    containerFormat: 'jpeg',
  });
  const codes = useBarcodeScannerOutput({
    barcodeFormats: CODE_FORMATS,
    onBarcodeScanned(found) {
      const [code] = toScannedCodes(found);
      if (code) onCode?.(code);
    },
    onError,
  });

  useImperativeHandle(ref, () => ({
    async takePicture() {
      setShotsUnderWay(count => count + 1);
      try {
        const { filePath } = await photos.capturePhotoToFile({}, {});
        return { uri: uriOf(filePath) };
      } finally {
        setShotsUnderWay(count => count - 1);
      }
    },
    selectLens(lensId) {
      const next = lenses.find(({ id }) => id === lensId);
      if (next) choose({ lensId, zoom: next.zoom });
    },
    zoomBy(factor) {
      const controller = camera.current?.controller;
      if (!controller || !lens) return;
      const { minZoom, maxZoom } = controller;
      choose(now => {
        const wanted = (now ?? lens).zoom * factor;
        return {
          lensId: lens.id,
          zoom: clamp(wanted, minZoom, maxZoom),
        };
      });
    },
    focusAt(point) {
      camera.current?.focusTo(point).catch(overtaken);
    },
  }));

  if (!lens) return null;
  const { device } = lens;
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      // The preview shows all that the photo will hold.
      resizeMode="contain"
      device={device}
      isActive={(active && inView) || shotsUnderWay > 0}
      outputs={onCode ? [photos, codes] : [photos]}
      onConfigured={countStart}
      onInterruptionEnded={countStart}
      onStarted={() => {
        countStart();
        onReady({
          lenses: lenses.map(({ id, label }) => ({ id, label })),
          canZoom: device.maxZoom > device.minZoom,
          canFocus: device.supportsFocusMetering,
          hasTorch: device.hasTorch,
        });
      }}
      onStopped={onClosed}
      onError={onError}
    />
  );
}
