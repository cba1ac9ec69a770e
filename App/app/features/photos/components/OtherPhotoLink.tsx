import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { type LocalPhoto, selectStepsOf } from '@app/data';
import { useStoreSelector } from '@app/redux';
import { makeStyles, radius, size, space } from '@app/theme';

import { PhotoImage } from './PhotoImage';

interface OtherPhotoLinkProps {
  photo: LocalPhoto;
  /** The label of the tag that the photo holds. Absent under the field whose number it holds. */
  holds?: string;
  advice: string;
  onOpen: (photo: LocalPhoto) => void;
}

function whereItIs(
  label: string | undefined,
  step: string | undefined,
): string {
  if (label === undefined)
    return step
      ? i18n.t('This number is on a photo in {step}', { step })
      : i18n.t('This number is on a photo in another step');
  return step
    ? i18n.t('{label} is on a photo in {step}', { label, step })
    : i18n.t('{label} is on a photo in another step', { label });
}

/** Says which photo holds a tag, and leads to it. */
export function OtherPhotoLink({
  photo,
  holds,
  advice,
  onOpen,
}: OtherPhotoLinkProps): ReactElement {
  const styles = useStyles();
  const step = useStoreSelector(state =>
    selectStepsOf(state, photo.shipmentId),
  ).find(({ id }) => id === photo.stepId);
  return (
    <Touchable onPress={() => onOpen(photo)} style={styles.link}>
      <View style={styles.thumb}>
        <PhotoImage photoId={photo.id} />
      </View>
      <View style={styles.words}>
        <Text variant="callout" strong>
          {whereItIs(holds, step?.name)}
        </Text>
        <Text variant="caption">{advice}</Text>
      </View>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  thumb: {
    overflow: 'hidden',
    width: size.touch,
    height: size.touch,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  words: { flex: 1 },
}));
