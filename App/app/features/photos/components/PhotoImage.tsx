import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { PhotoSize } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { useOnline, usePhotoSource } from '@app/data';

interface PhotoImageProps {
  photoId: string;
  size?: PhotoSize;
}

/** Fills its parent with a photo, waiting or stored. The parent names it for screen readers. */
export function PhotoImage({
  photoId,
  size = 'thumb',
}: PhotoImageProps): ReactElement {
  const source = usePhotoSource(photoId, size);
  // A new connection or a new token is worth another try.
  const attempt = JSON.stringify([source, useOnline()]);
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
      {failedAttempt === attempt ? (
        <Icon name="image-off-outline" color="muted" />
      ) : (
        source && (
          <Image
            source={source}
            resizeMode={size === 'thumb' ? 'cover' : 'contain'}
            // A waiting photo has no small copy yet; without this, Android decodes it at full size.
            resizeMethod="resize"
            onError={() => setFailedAttempt(attempt)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
