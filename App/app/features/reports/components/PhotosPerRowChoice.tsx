import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, LIMITS } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, radius, size, space } from '@app/theme';

import { describePerRow } from '../describe';

const COUNTS = Array.from(
  { length: LIMITS.reportPhotosPerRow },
  (_, index) => index + 1,
);

interface PhotosPerRowChoiceProps {
  value: number;
  most: number;
  onChange: (count: number) => void;
}

export function PhotosPerRowChoice({
  value,
  most,
  onChange,
}: PhotosPerRowChoiceProps): ReactElement {
  const styles = useStyles();
  const label = i18n.t('Photos per row');
  return (
    <Group label={label}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {COUNTS.slice(0, most).map(count => {
          const chosen = count === value;
          return (
            <Touchable
              key={count}
              role="radio"
              aria-checked={chosen}
              aria-label={describePerRow(count)}
              onPress={() => onChange(count)}
              style={[styles.choice, chosen && styles.chosen]}
            >
              <View style={styles.photos}>
                {COUNTS.slice(0, count).map(place => (
                  <View
                    key={place}
                    style={[styles.photo, chosen && styles.chosenPhoto]}
                  />
                ))}
              </View>
              <Text strong={chosen} color={chosen ? 'accent' : 'muted'}>
                {count}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Group>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choices: { flexDirection: 'row', gap: space.sm, padding: space.sm },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderRadius: radius.md,
    borderWidth: size.ring,
    borderColor: colors.transparent,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  photos: {
    flexDirection: 'row',
    gap: space.xxs,
    width: size.touch,
    height: space.md,
  },
  photo: {
    flex: 1,
    borderRadius: radius.sm / 2,
    backgroundColor: colors.border,
  },
  chosenPhoto: { backgroundColor: colors.accent },
}));
