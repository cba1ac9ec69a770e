import { View } from 'react-native';
import type { ReactElement } from 'react';

import { countOf } from '@stowshot/data';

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
  const saved = `${countOf(count, 'photo')} saved`;
  const retakeInk = retake?.on ? 'onAccent' : 'onPhoto';

  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={[styles.pill, styles.counter]}>
        <View style={styles.thumb}>
          <PhotoImage photoId={lastPhotoId} />
        </View>
        <View aria-live="polite">
          <Text variant="callout" strong color="onPhoto">
            {saved}
          </Text>
          <Text variant="caption" color="onPhoto">
            {retake?.on ? 'The next replaces this' : 'Tag the last one'}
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
            Retake
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    alignSelf: 'center',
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
  counter: { paddingLeft: (size.primary - size.touch) / 2 },
  on: { backgroundColor: colors.accent },
  thumb: {
    overflow: 'hidden',
    width: size.touch,
    height: size.touch,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
}));
