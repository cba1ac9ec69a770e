import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { Badge } from '@app/components/Badge';
import { PhotoTile } from '@app/components/PhotoTile';
import { useUploadState } from '@app/data';
import { space } from '@app/theme';

import { PhotoImage } from './PhotoImage';
import { UPLOAD_BADGES, UploadBadge } from './UploadBadge';

interface PhotoThumbProps extends Pick<
  ComponentProps<typeof PhotoTile>,
  'label' | 'onPress' | 'style'
> {
  photoId: string;
  /** It was added after submission. */
  late?: boolean;
  /** If given, takes the queue badge's place once the server has the photo. */
  onceUploaded?: ReactNode;
}

/** One square of a grid, with its queue badge. */
export function PhotoThumb({
  photoId,
  label,
  late,
  onceUploaded,
  ...tile
}: PhotoThumbProps): ReactElement {
  const { state } = useUploadState(photoId);
  const tellsState = state !== 'uploaded' || onceUploaded === undefined;
  const words = [
    label,
    late && 'added after submission',
    tellsState && UPLOAD_BADGES[state].label,
  ];
  return (
    <PhotoTile
      {...tile}
      label={words.filter(Boolean).join(', ')}
      badge={
        <View style={styles.badges}>
          {late && <Badge tone="waiting" label="Late" />}
          {tellsState ? <UploadBadge photoId={photoId} /> : onceUploaded}
        </View>
      }
    >
      <PhotoImage photoId={photoId} />
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-start', gap: space.xxs },
});
