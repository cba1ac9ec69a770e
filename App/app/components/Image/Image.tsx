import { type ReactElement, useState } from 'react';
import {
  Image as NativeImage,
  type ImageProps as NativeImageProps,
  Platform,
} from 'react-native';

import type { FileLocation } from '@stowshot/data';

interface ImageProps extends Omit<NativeImageProps, 'source' | 'onError'> {
  source: FileLocation;
  /** This very source, with these headers, could not be loaded. */
  onError?: () => void;
}

/** Draws a file from the device or the server. An image that failed is loaded again once its headers hold a new token. */
export function Image({ source, onError, ...props }: ImageProps): ReactElement {
  const [attempt, setAttempt] = useState({ source, failed: false });
  const triedHeaders = JSON.stringify(attempt.source.headers);
  const hasNewHeaders = JSON.stringify(source.headers) !== triedHeaders;
  if (source.uri !== attempt.source.uri || (attempt.failed && hasNewHeaders))
    setAttempt({ source, failed: false });

  return (
    <NativeImage
      // A phone loads again only for a new address or a new view. An image that shows keeps its view, and does not flicker.
      key={triedHeaders}
      {...props}
      // Android sends the headers only of a source in an array, and a browser draws only one that is not.
      source={Platform.OS === 'web' ? source : [source]}
      onError={() => {
        setAttempt({ ...attempt, failed: true });
        if (!hasNewHeaders) onError?.();
      }}
    />
  );
}

/** The size of a file on the device. Every platform gives it after EXIF orientation, as the server does. */
export function measureImage(
  uri: string,
): Promise<{ width: number; height: number }> {
  // react-native-web returns no promise.
  return new Promise((resolve, reject) =>
    NativeImage.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      reject,
    ),
  );
}
