import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type PhotoSize } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Image, Thumbnail } from '@app/components/Image';
import { Text } from '@app/components/Text';
import { useImageAttempt, useOnline, usePhotoSources } from '@app/data';
import { space } from '@app/theme';

interface PhotoImageProps {
  photoId: string;
  size?: PhotoSize;
  /** Something is written over it, so a failure leaves it blank. */
  backdrop?: boolean;
}

/** Fills its parent with a photo, waiting or stored. The parent names it for screen readers. */
export function PhotoImage({
  photoId,
  size = 'thumb',
  backdrop,
}: PhotoImageProps): ReactElement {
  const { onDevice, onServer } = usePhotoSources(photoId, size);
  const online = useOnline();
  // The device's copy stays under the server's, so that an upload leaves no blank while that loads.
  const layers = [useImageAttempt(onDevice), useImageAttempt(onServer)];
  const failed = !!(onDevice ?? onServer) && layers.every(layer => !layer);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centered]}>
      {failed && !backdrop && (
        <>
          <Icon name="image-off-outline" color="muted" />
          {size !== 'thumb' && (
            <Text variant="callout" color="muted" centered>
              {online
                ? i18n.t('This photo cannot be shown just now')
                : i18n.t('This photo will show once the server can be reached')}
            </Text>
          )}
        </>
      )}
      {layers.map(
        (layer, depth) =>
          layer &&
          (size === 'thumb' ? (
            <Thumbnail key={depth} {...layer} />
          ) : (
            <Image
              key={depth}
              {...layer}
              resizeMode="contain"
              // Without this, Android decodes a waiting photo at full size.
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
