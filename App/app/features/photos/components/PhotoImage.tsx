import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { PhotoSize } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useOnline, usePhotoSources } from '@app/data';
import { space } from '@app/theme';

interface PhotoImageProps {
  photoId: string;
  size?: PhotoSize;
}

/** Fills its parent with a photo, waiting or stored. The parent names it for screen readers. */
export function PhotoImage({
  photoId,
  size = 'thumb',
}: PhotoImageProps): ReactElement {
  const { onDevice, onServer } = usePhotoSources(photoId, size);
  const online = useOnline();
  const [failed, setFailed] = useState<Record<string, string>>({});
  // The device's copy stays under the server's, so that an upload leaves no blank while that loads.
  const layers = Object.entries({ onDevice, onServer })
    // A new connection or a new token is worth another try.
    .map(([key, source]) => ({
      key,
      source,
      attempt: JSON.stringify([source, online]),
    }))
    .filter(({ key, source, attempt }) => source && failed[key] !== attempt);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
      {layers.length === 0 && (onDevice ?? onServer) && (
        <>
          <Icon name="image-off-outline" color="muted" />
          {size !== 'thumb' && (
            <Text variant="callout" color="muted" centered>
              {online
                ? 'This photo cannot be shown just now'
                : 'This photo will show once you have a connection'}
            </Text>
          )}
        </>
      )}
      {layers.map(({ key, source, attempt }) => (
        <Image
          key={key}
          source={source}
          resizeMode={size === 'thumb' ? 'cover' : 'contain'}
          // Without this, Android decodes a waiting photo at full size.
          resizeMethod="resize"
          onError={() => setFailed(before => ({ ...before, [key]: attempt }))}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
