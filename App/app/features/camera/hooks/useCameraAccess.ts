import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { type CameraAccess, useDevice } from '@app/device';

export type CameraObstacle = Exclude<CameraAccess, 'granted'> | 'failed';

interface Access {
  status: 'asking' | 'granted' | CameraObstacle;
  ask: () => void;
  reportFailure: () => void;
  /** Absent where the app cannot open them. Coming back from there asks again. */
  openSettings?: () => void;
}

export function useCameraAccess(): Access {
  const { camera } = useDevice();
  const [status, setStatus] = useState<Access['status']>('asking');
  const wentToSettings = useRef(false);

  const reportFailure = useCallback(() => setStatus('failed'), []);
  const ask = useCallback(() => {
    camera.requestAccess().then(setStatus, reportFailure);
  }, [camera, reportFailure]);

  useEffect(() => {
    ask();
    const watch = AppState.addEventListener('change', state => {
      // Android's own permission question also ends in "active", and must not be asked in a loop.
      if (state !== 'active' || !wentToSettings.current) return;
      wentToSettings.current = false;
      ask();
    });
    return () => watch.remove();
  }, [ask]);

  function openSettings(): void {
    wentToSettings.current = true;
    void camera.openSettings?.();
  }

  return {
    status,
    ask,
    reportFailure,
    openSettings: 'openSettings' in camera ? openSettings : undefined,
  };
}
