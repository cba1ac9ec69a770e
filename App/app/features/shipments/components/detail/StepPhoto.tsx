import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, joinWithCommas, type Shipment } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import type { LocalPhoto } from '@app/data';
import { PhotoThumb } from '@app/features/photos/components/PhotoThumb';
import { TileFlag } from '@app/features/photos/components/TileFlag';
import { useOpenPhoto } from '@app/features/photos/hooks/useOpenPhoto';
import { usePhotoFlags } from '@app/features/photos/hooks/usePhotoFlags';
import { makeStyles, radius, size, space } from '@app/theme';

interface StepPhotoProps {
  shipment: Shipment;
  stepName: string;
  photo: LocalPhoto;
  index: number;
  aspectRatio?: number;
  onOpen?: () => void;
}

export function StepPhoto({
  shipment,
  stepName,
  photo,
  index,
  aspectRatio = 1,
  onOpen,
}: StepPhotoProps): ReactElement {
  const styles = useStyles();
  const openPhoto = useOpenPhoto(shipment);
  const flawed = photo.tags.some(tag => !tag.valid);
  const [flag] = usePhotoFlags(photo);
  const label = [
    i18n.t('Photo {number} of {step}', { number: index + 1, step: stepName }),
    flag?.title,
    flawed &&
      i18n.t({
        id: 'has an invalid tag [a photo]',
        message: 'has an invalid tag',
      }),
  ];

  function open(): void {
    onOpen?.();
    openPhoto(photo);
  }

  return (
    <View>
      <PhotoThumb
        photoId={photo.id}
        late={photo.addedAfterSubmission}
        label={joinWithCommas(label.flatMap(fact => fact || []))}
        onPress={open}
        style={{ aspectRatio }}
      />
      {flag && <TileFlag flag={flag} />}
      {flawed && (
        <View style={[styles.invalid, flag && styles.underFlag]}>
          <Icon name="alert-circle" color="wrong" size={size.iconMedium} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  invalid: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  underFlag: { top: space.xxl },
}));
