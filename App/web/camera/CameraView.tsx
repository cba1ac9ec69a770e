import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { ScannedCode } from '@stowshot/data';

import type { CameraViewProps } from '@app/device';

import { pictureOf } from '../pictures';
import { listCameras } from './access';
import { type Feed, openFeed } from './feed';
import { photograph, placeInFrame, scanFrames } from './frames';
import { backLensesOf, type BrowserLens, lensesOf } from './lenses';

// The whole frame is shown, so that what the operator sees is what the photo holds.
const STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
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
}: CameraViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const lenses = useRef<BrowserLens[]>([]);
  const [chosenLens, setChosenLens] = useState<BrowserLens>();
  const [feed, setFeed] = useState<Feed | null>(null);
  const reportReady = useEffectEvent(onReady);
  const reportClosed = useEffectEvent(onClosed);
  const reportError = useEffectEvent(onError);
  const reportCode = useEffectEvent((code: ScannedCode) => onCode?.(code));

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) return;
    let wanted = true;
    let opened: Feed | undefined;

    const show = async (): Promise<void> => {
      const cameras = await listCameras();
      opened = await openFeed(chosenLens ?? backLensesOf(cameras)[0], () =>
        reportError(new Error('The camera was disconnected')),
      );
      if (!wanted) return opened.close();
      video.srcObject = opened.stream;
      await video.play();
      if (!wanted) return;
      setFeed(opened);
      if (!chosenLens) lenses.current = lensesOf(cameras, opened.deviceId);
      reportReady({
        lenses: lenses.current,
        lensId: chosenLens?.id,
        ...opened.abilities,
      });
    };
    show().catch((error: Error) => wanted && reportError(error));

    return () => {
      wanted = false;
      opened?.close();
      setFeed(null);
      reportClosed();
    };
  }, [active, chosenLens]);

  useEffect(() => feed?.setTorch(torch), [feed, torch]);

  const scanning = onCode !== undefined;
  useEffect(() => {
    if (!feed || !scanning || !videoRef.current) return;
    const scan = new AbortController();
    scanFrames(videoRef.current, text => reportCode(text), scan.signal).catch(
      (error: Error) => scan.signal.aborted || reportError(error),
    );
    return () => scan.abort();
  }, [feed, scanning]);

  useImperativeHandle(
    ref,
    () => ({
      async takePicture() {
        if (!feed || !videoRef.current)
          throw new Error('The camera is not ready');
        return pictureOf(await photograph(videoRef.current, photoSize));
      },
      selectLens: lensId =>
        setChosenLens(lenses.current.find(({ id }) => id === lensId)),
      zoomBy: factor => feed?.zoomBy(factor),
      focusAt(point) {
        if (videoRef.current)
          feed?.focusAt(placeInFrame(videoRef.current, point));
      },
    }),
    [feed, photoSize],
  );

  return (
    <video
      ref={videoRef}
      style={STYLE}
      muted
      playsInline
      aria-hidden
      tabIndex={-1}
    />
  );
}
