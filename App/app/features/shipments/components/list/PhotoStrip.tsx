import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { COVER_PHOTO_COUNT, type PhotoSummary } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { makeStyles, radius, size, space } from '@app/theme';

/** A shipment's first photos. The last says how many more there are. */
export function PhotoStrip({
  coverPhotoIds,
  photoCount,
}: Pick<PhotoSummary, 'coverPhotoIds' | 'photoCount'>): ReactElement {
  const styles = useStyles();
  const more = photoCount - COVER_PHOTO_COUNT;
  const countAt = more > 0 ? COVER_PHOTO_COUNT - 1 : undefined;
  const slots = Array.from(
    { length: COVER_PHOTO_COUNT },
    (_, index) => coverPhotoIds[index],
  );

  return (
    <View aria-hidden style={styles.strip}>
      {slots.map((photoId, index) => (
        <View
          key={photoId ?? index}
          style={[styles.slot, !!photoId && styles.filled]}
        >
          {photoId !== undefined && (
            <PhotoImage photoId={photoId} backdrop={index === countAt} />
          )}
          {index === countAt && (
            <View style={[StyleSheet.absoluteFill, styles.more]}>
              <Text variant="callout" strong color="onPhoto" numberOfLines={1}>
                +{more}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: space.xs },
  slot: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  filled: {
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.fill,
  },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.photoScrim,
  },
}));
