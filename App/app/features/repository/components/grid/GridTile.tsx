import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@app/components/Badge';
import { PhotoTile } from '@app/components/PhotoTile';
import { Text } from '@app/components/Text';
import { type LocalPhoto, useFormatTime } from '@app/data';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { PhotoThumb } from '@app/features/photos/components/PhotoThumb';
import { space } from '@app/theme';

import { usePhotoCaption } from '../../hooks/usePhotoCaption';
import { TileFlag } from '@app/features/flags/components/TileFlag';
import { usePhotoFlags } from '@app/features/flags/hooks/usePhotoFlags';

interface GridTileProps {
  photo: LocalPhoto;
  width: number;
  showTime: boolean;
  onOpen: (photoId: string) => void;
}

export const GridTile = memo(function GridTile({
  photo,
  width,
  showTime,
  onOpen,
}: GridTileProps): ReactElement {
  const formatTime = useFormatTime();
  const { stepName, verb, time } = usePhotoCaption(photo);
  const flawed = photo.tags.some(tag => !tag.valid);
  const [flag] = usePhotoFlags(photo);
  const tile = {
    label: [stepName, `${verb} ${time}`, flag?.title, flawed && 'Invalid tag']
      .filter(Boolean)
      .join('. '),
    onPress: () => onOpen(photo.id),
  };

  return (
    <View style={{ width }}>
      {photo.uploadState === 'uploaded' ? (
        <PhotoTile
          {...tile}
          badge={flawed && <Badge tone="wrong" label="Invalid tag" />}
        >
          <PhotoImage photoId={photo.id} />
        </PhotoTile>
      ) : (
        <PhotoThumb {...tile} photoId={photo.id} />
      )}
      {flag && <TileFlag flag={flag} />}
      <View aria-hidden style={styles.caption}>
        <Text variant="caption" numberOfLines={1} style={styles.step}>
          {stepName}
        </Text>
        {showTime && (
          <Text variant="caption" color="muted">
            {photo.imported ? verb : formatTime(photo.takenAt, 'HH:mm')}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  step: { flexShrink: 1 },
});
