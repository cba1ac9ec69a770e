import { StyleSheet, View } from 'react-native';
import { compact } from 'es-toolkit';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { i18n, joinWithCommas } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { PhotoTile } from '@app/components/PhotoTile';
import { useUploadState } from '@app/data';
import { space } from '@app/theme';

import { PhotoImage } from './PhotoImage';
import { UploadBadge, uploadBadgeOf } from './UploadBadge';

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
    late &&
      i18n.t({
        id: 'added after submission [a photo]',
        message: 'added after submission',
      }),
    tellsState && uploadBadgeOf(state).label,
  ];
  return (
    <PhotoTile
      {...tile}
      label={joinWithCommas(compact(words))}
      badge={
        <View style={styles.badges}>
          {late && (
            <Badge
              tone="waiting"
              label={i18n.t({
                id: 'Late [a photo added after submission]',
                message: 'Late',
              })}
            />
          )}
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
