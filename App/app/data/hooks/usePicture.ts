import { useEffect, useState } from 'react';

import { type FileLocation, type PhotoSize, photoUrl } from '@stowshot/data';

import { type Picture, useDevice } from '@app/device';
import { useStoreSelector } from '@app/redux';

import { selectUpload } from '../outbox/selectors';
import { useBackend } from './useBackend';

interface DeviceCopy {
  /** Undefined while it is being opened, null if there is none. It stays open after the upload. */
  picture: Picture | null | undefined;
  waiting: boolean;
}

function useDeviceCopy(photoId: string, size: PhotoSize): DeviceCopy {
  const { photoFiles } = useDevice();
  const queuedAs = useStoreSelector(
    state => selectUpload(state, photoId)?.fileName,
  );
  const [held, setHeld] = useState({ photoId, fileName: queuedAs });
  if (queuedAs && queuedAs !== held.fileName)
    setHeld({ photoId, fileName: queuedAs });
  const fileName = held.photoId === photoId ? held.fileName : undefined;
  const [opened, setOpened] = useState<{
    fileName: string;
    picture: Picture | null;
  }>();

  useEffect(() => {
    if (!fileName) return;
    const unwanted = new AbortController();
    const opening = (
      size === 'thumb' && photoFiles.openThumb
        ? photoFiles.openThumb(fileName, unwanted.signal)
        : photoFiles.open(fileName)
    ).catch(() => null);
    void opening.then(
      picture => unwanted.signal.aborted || setOpened({ fileName, picture }),
    );
    return () => {
      unwanted.abort();
      setOpened(undefined);
      void opening.then(picture => picture && photoFiles.release(picture));
    };
  }, [photoFiles, fileName, size]);

  if (!fileName) return { picture: null, waiting: false };
  return {
    picture: opened?.fileName === fileName ? opened.picture : undefined,
    waiting: queuedAs !== undefined,
  };
}

/** A photo's file on this device: undefined while it is being opened, null if only the server has it. */
export function useWaitingPicture(photoId: string): Picture | null | undefined {
  const { picture, waiting } = useDeviceCopy(photoId, 'original');
  return waiting ? picture : null;
}

/** Turns one of the server's file addresses into an Image's source. */
export function useFileLocator(): (url: string) => FileLocation {
  const backend = useBackend();
  // On a phone the source holds the access token, so a new token must draw the image again.
  useStoreSelector(state => state.sync.tokenRenewals);
  return url => backend.locateFile(url);
}

/** The Image sources of a photo. One that is uploaded while it is shown has both. */
export function usePhotoSources(
  photoId: string,
  size: PhotoSize,
): Record<'onDevice' | 'onServer', FileLocation | undefined> {
  const locate = useFileLocator();
  const { picture, waiting } = useDeviceCopy(photoId, size);
  return {
    onDevice: picture ?? undefined,
    onServer:
      waiting && picture !== null ? undefined : locate(photoUrl(photoId, size)),
  };
}

/** An Image's source for a photo, whether it waits on this device or is stored. Undefined for a moment at first. */
export function usePhotoSource(
  photoId: string,
  size: PhotoSize,
): FileLocation | undefined {
  const { onDevice, onServer } = usePhotoSources(photoId, size);
  return onServer ?? onDevice;
}
