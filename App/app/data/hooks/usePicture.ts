import { useEffect, useState } from 'react';

import { type FileLocation, type PhotoSize, photoUrl } from '@stowshot/data';

import { type Picture, useDevice } from '@app/device';
import { useStoreSelector } from '@app/redux';

import { useBackend } from './useBackend';

/** A photo's file on this device: undefined while it is being opened, null if only the server has it. */
export function useWaitingPicture(photoId: string): Picture | null | undefined {
  const { photoFiles } = useDevice();
  const fileName = useStoreSelector(state => {
    const entry = state.outbox.entries[photoId];
    return entry?.kind === 'addPhoto' ? entry.fileName : undefined;
  });
  const [opened, setOpened] = useState<{
    fileName: string;
    picture: Picture | null;
  }>();

  useEffect(() => {
    if (!fileName) return;
    let wanted = true;
    const opening = photoFiles.open(fileName).catch(() => null);
    void opening.then(picture => wanted && setOpened({ fileName, picture }));
    return () => {
      wanted = false;
      setOpened(undefined);
      void opening.then(picture => picture && photoFiles.release(picture));
    };
  }, [photoFiles, fileName]);

  if (!fileName) return null;
  return opened?.fileName === fileName ? opened.picture : undefined;
}

/** Turns one of the server's file addresses into an Image's source. */
export function useFileLocator(): (url: string) => FileLocation {
  const backend = useBackend();
  // On a phone the source holds the access token, so a new token must draw the image again.
  useStoreSelector(state => state.sync.tokenRenewals);
  return url => backend.locateFile(url);
}

/** An Image's source for a photo, whether it waits on this device or is stored. Undefined for a moment at first. */
export function usePhotoSource(
  photoId: string,
  size: PhotoSize,
): FileLocation | undefined {
  const locate = useFileLocator();
  const picture = useWaitingPicture(photoId);
  return picture === null ? locate(photoUrl(photoId, size)) : picture;
}
