import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Text } from '@app/components/Text';
import { type ListedPhoto, useSiteClock } from '@app/data';
import { PhotoThumb } from '@app/features/photos/components/PhotoThumb';
import { TileFlag } from '@app/features/photos/components/TileFlag';
import { usePhotoFlags } from '@app/features/photos/hooks/usePhotoFlags';
import { memo } from '@app/language';
import { space } from '@app/theme';

import { photoTime } from '../../photoTime';

interface GridTileProps {
  photo: ListedPhoto;
  /** Of its shipment. */
  reference: string | undefined;
  stepName: string;
  /** The site that the grid is filtered by. A tile's time is in the zone of the day above it. */
  siteId: string | undefined;
  width: number;
  showTime: boolean;
  onOpen: (photoId: string) => void;
}

export const GridTile = memo(function GridTile({
  photo,
  reference,
  stepName,
  siteId,
  width,
  showTime,
  onOpen,
}: GridTileProps): ReactElement {
  const time = photoTime(photo, useSiteClock(siteId));
  const flawed = photo.tags.some(tag => !tag.valid);
  const [flag] = usePhotoFlags(photo);
  const label = [
    reference,
    stepName,
    time.text,
    flag?.title,
    flawed && i18n.t('Invalid tag'),
  ];

  return (
    <View style={{ width }}>
      <PhotoThumb
        photoId={photo.id}
        late={photo.addedAfterSubmission}
        label={label.filter(Boolean).join('. ')}
        onceUploaded={
          flawed && <Badge tone="wrong" label={i18n.t('Invalid tag')} />
        }
        onPress={() => onOpen(photo.id)}
      />
      {flag && <TileFlag flag={flag} />}
      <View aria-hidden style={styles.caption}>
        <Text variant="caption" numberOfLines={1}>
          {reference}
        </Text>
        <View style={styles.line}>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            style={styles.step}
          >
            {stepName}
          </Text>
          {showTime && (
            <Text variant="caption" color="muted">
              {time.brief}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { paddingTop: space.xs, paddingHorizontal: space.xxs },
  line: { flexDirection: 'row', gap: space.sm },
  step: { flexShrink: 1 },
});
