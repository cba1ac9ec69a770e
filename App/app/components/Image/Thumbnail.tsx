import { type ReactElement, useCallback } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Semaphore } from 'es-toolkit';

import type { FileLocation } from '@stowshot/data';

import { Image } from './Image';

interface ThumbnailProps {
  source: FileLocation;
  onError: () => void;
}

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  // A press or a drag is for the tile.
  pointerEvents: 'none',
} as const;

const LOADING_AT_ONCE = 16;
/** Requests that hang must not hold up the pictures that are cached. */
const LONGEST_TURN_MS = 3000;
const turns = new Semaphore(LOADING_AT_ONCE);

/**
 * A service worker cannot be told to give up a request. So a list that scrolls faster than its pictures come must not
 * ask for them all, or those on screen, and its next page, would wait behind thousands that have gone by.
 */
async function loadInTurn(
  image: HTMLImageElement,
  uri: string,
  gone: AbortSignal,
): Promise<void> {
  await turns.acquire();
  if (!gone.aborted) {
    await new Promise(endTurn => {
      image.onload = image.onerror = endTurn;
      setTimeout(endTurn, LONGEST_TURN_MS);
      image.src = uri;
    });
  }
  turns.release();
}

/** Not react-native-web's Image, which starts loading at once and keeps its row in memory until that ends. */
function BrowserThumbnail({
  source: { uri },
  onError,
}: ThumbnailProps): ReactElement {
  const loadWhileShown = useCallback(
    (image: HTMLImageElement) => {
      const shown = new AbortController();
      if (uri.startsWith('blob:')) image.src = uri;
      else void loadInTurn(image, uri, shown.signal);
      return () => shown.abort();
    },
    [uri],
  );
  return (
    <img
      key={uri}
      ref={loadWhileShown}
      alt=""
      onError={onError}
      style={COVER}
    />
  );
}

/** Covers its parent with one of a list's many small pictures. The parent names it for screen readers. */
export function Thumbnail(props: ThumbnailProps): ReactElement {
  if (Platform.OS === 'web') return <BrowserThumbnail {...props} />;
  return (
    <Image
      {...props}
      resizeMode="cover"
      // Without this, Android decodes a waiting photo at full size.
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}
