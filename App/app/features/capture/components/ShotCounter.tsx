import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { makeStyles, radius, size, space } from '@app/theme';

interface ShotCounterProps {
  count: number;
  lastPhotoId: string;
  onOpen: () => void;
  /** Absent until this visit has taken a photo that may be deleted. While `on`, the next shot replaces the last. */
  retake?: { on: boolean; toggle: () => void };
}

/** The step's last photo and how many are saved. */
export function ShotCounter({
  count,
  lastPhotoId,
  onOpen,
  retake,
}: ShotCounterProps): ReactElement {
  const styles = useStyles();
  const saved = i18n.t(
    '{count, plural, one {# photo} other {# photos}} saved',
    { count },
  );
  const retakeInk = retake?.on ? 'onAccent' : 'onPhoto';

  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={[styles.pill, styles.counter]}>
        <View style={styles.thumb}>
          <PhotoImage photoId={lastPhotoId} />
        </View>
        <View aria-live="polite" style={styles.words}>
          <Text variant="callout" strong color="onPhoto">
            {saved}
          </Text>
          <Text variant="caption" color="onPhoto">
            {retake?.on
              ? i18n.t({
                  id: 'The next replaces this [photo]',
                  message: 'The next replaces this',
                })
              : i18n.t({
                  id: 'Tag the last one [photo]',
                  message: 'Tag the last one',
                })}
          </Text>
        </View>
      </Touchable>
      {retake && (
        <Touchable
          role="switch"
          aria-checked={retake.on}
          onPress={retake.toggle}
          style={[styles.pill, retake.on && styles.on]}
        >
          <Icon name="camera-retake-outline" color={retakeInk} />
          <Text variant="callout" strong color={retakeInk}>
            {i18n.t('Retake')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.primary,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  words: { flexShrink: 1 },
  counter: { maxWidth: '100%', paddingLeft: (size.primary - size.touch) / 2 },
  on: { backgroundColor: colors.accent },
  thumb: {
    overflow: 'hidden',
    width: size.touch,
    height: size.touch,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
}));
