import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { Image } from '@app/components/Image';
import { CornerButtons, ZoomableImage } from '@app/components/ZoomableImage';
import { type ListedPhoto, usePhotoSource } from '@app/data';
import { PhotoDrawing } from '@app/features/photos/components/PhotoDrawing';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { useZoomKeys } from '@app/features/photos/hooks/useZoomKeys';
import { makeStyles, space } from '@app/theme';

interface PhotoStageProps {
  photo: ListedPhoto;
  label: string;
  previous: ListedPhoto | undefined;
  next: ListedPhoto | undefined;
  onShow: (photo: ListedPhoto) => void;
}

/** The photo itself, and every way to zoom it or leaf to its neighbours. */
export function PhotoStage({
  photo: { id, width, height, drawing },
  label,
  previous,
  next,
  onShow,
}: PhotoStageProps): ReactElement {
  const styles = useStyles();
  const zoom = useZoomKeys();
  const thumb = usePhotoSource(id, 'thumb');
  const original = usePhotoSource(id, 'original');
  const pixels = width && height ? { width, height } : undefined;
  const [bareId, setBareId] = useState<string>();
  const bare = bareId === id;

  const leaf = (step: 1 | -1): void => {
    const neighbour = step > 0 ? next : previous;
    if (neighbour) onShow(neighbour);
  };

  return (
    <View style={styles.stage}>
      {next && (
        <View style={[StyleSheet.absoluteFill, styles.preloading]}>
          <PhotoImage photoId={next.id} size="preview" />
        </View>
      )}
      <ZoomableImage
        pictureId={id}
        ref={zoom}
        label={label}
        pixels={pixels}
        original={original}
        onSwipe={leaf}
        overlay={!bare && <PhotoDrawing drawing={drawing} />}
      >
        {/* The grid has fetched this small copy already, so something shows at once. */}
        {pixels && thumb && (
          <Image
            source={thumb}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        <PhotoImage photoId={id} size="preview" />
      </ZoomableImage>
      {!!drawing && (
        <IconButton
          icon={bare ? 'draw' : 'eye-off-outline'}
          label={bare ? i18n.t('Show the drawing') : i18n.t('Hide the drawing')}
          color="onPhoto"
          fill="photoScrim"
          onPress={() => setBareId(bare ? undefined : id)}
          style={styles.toggle}
        />
      )}
      <CornerButtons
        side="left"
        actions={[
          {
            icon: 'chevron-left',
            label: i18n.t('Previous photo'),
            disabled: !previous,
            onPress: () => leaf(-1),
          },
          {
            icon: 'chevron-right',
            label: i18n.t('Next photo'),
            disabled: !next,
            onPress: () => leaf(1),
          },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.photoBackdrop },
  preloading: { opacity: 0 },
  toggle: { position: 'absolute', top: space.sm, right: space.sm },
}));
