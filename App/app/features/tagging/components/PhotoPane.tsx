import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, photoRefusal } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { Touchable } from '@app/components/Touchable';
import { ZoomableImage } from '@app/components/ZoomableImage';
import { type LocalPhoto, type LocalShipment, useUser } from '@app/data';
import { PhotoDrawing } from '@app/features/photos/components/PhotoDrawing';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { UploadBadge } from '@app/features/photos/components/UploadBadge';
import { useZoomKeys } from '@app/features/photos/hooks/useZoomKeys';
import { makeStyles, radius, space } from '@app/theme';

interface PhotoPaneProps {
  photo: LocalPhoto;
  shipment: LocalShipment;
  onDraw: () => void;
  onRetake: () => void;
  onMove: () => void;
  onDelete: () => void;
  /** Given above the tags, where a drag scrolls and a tap opens the viewer. Beside them it zooms in place. */
  height: number | undefined;
}

/** The photo being tagged, and what can be done to the photo itself. */
export function PhotoPane({
  photo,
  shipment,
  onDraw,
  onRetake,
  onMove,
  onDelete,
  height,
}: PhotoPaneProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useUser();
  const zoom = useZoomKeys();
  const beside = height === undefined;
  const enlarge = (): void =>
    navigation.navigate('PhotoViewer', {
      photoId: photo.id,
      shipmentId: shipment.id,
    });
  const image = <PhotoImage photoId={photo.id} size="preview" />;
  const drawing = <PhotoDrawing drawing={photo.drawing} />;

  return (
    <View style={[styles.pane, beside ? styles.beside : { height }]}>
      <View style={styles.picture}>
        {beside ? (
          <ZoomableImage
            key={photo.id}
            ref={zoom}
            label={i18n.t('Photo')}
            overlay={drawing}
          >
            {image}
          </ZoomableImage>
        ) : (
          <Touchable
            picture
            aria-label={i18n.t('Enlarge photo')}
            onPress={enlarge}
            style={StyleSheet.absoluteFill}
          >
            {image}
            {drawing}
          </Touchable>
        )}
        <IconButton
          icon="draw"
          label={i18n.t('Draw on the photo')}
          color="onPhoto"
          fill="photoScrim"
          onPress={onDraw}
          style={styles.draw}
        />
        <View style={styles.badge}>
          <UploadBadge key={photo.id} photoId={photo.id} />
        </View>
      </View>
      {user && !photoRefusal(user, 'move', photo, shipment) && (
        <View style={styles.actions}>
          {!shipment.hold && (
            <Button
              kind="plain"
              icon="camera-retake-outline"
              label={i18n.t('Retake')}
              onPress={onRetake}
            />
          )}
          <Button
            kind="plain"
            icon="folder-move-outline"
            label={i18n.t('Move')}
            onPress={onMove}
          />
          {!shipment.hold && (
            <Button
              kind="plainDestructive"
              icon="trash-can-outline"
              label={i18n.t('Delete')}
              onPress={onDelete}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  beside: { flex: 1, marginRight: 0 },
  picture: { flex: 1, backgroundColor: colors.fill },
  draw: { position: 'absolute', top: space.sm, right: space.sm },
  badge: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    pointerEvents: 'none',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    padding: space.xs,
  },
}));
