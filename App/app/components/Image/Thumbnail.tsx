import { type ReactElement, useCallback } from 'react';
import { Platform, StyleSheet } from 'react-native';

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

/**
 * react-native-web lets an image load on after it has left the page. Where a list scrolls faster than its pictures
 * come, those on screen would wait behind all that went before, each of which keeps its row in memory.
 */
function BrowserThumbnail({
  source: { uri },
  onError,
}: ThumbnailProps): ReactElement {
  const loadWhileShown = useCallback(
    (image: HTMLImageElement) => {
      image.src = uri;
      return () => image.removeAttribute('src');
    },
    [uri],
  );
  return <img ref={loadWhileShown} alt="" onError={onError} style={COVER} />;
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
