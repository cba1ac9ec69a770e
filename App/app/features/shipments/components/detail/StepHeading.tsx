import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type Step } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { radius, size, space, useTheme } from '@app/theme';

import { describeStepPhotos } from '../../describeStepPhotos';

const STANDINGS = {
  done: {
    word: () => i18n.t({ id: 'Done [a step]', message: 'Done' }),
    tone: 'done',
    icon: 'check',
  },
  flagged: {
    word: () => i18n.t('Done, with exceptions'),
    tone: 'wrong',
    icon: 'flag',
  },
  next: {
    word: () => i18n.t({ id: 'Next [the step to do now]', message: 'Next' }),
    tone: 'accent',
    icon: null,
  },
  /** It is why Submit was refused. */
  blocking: {
    word: () => i18n.t('Needed to submit'),
    tone: 'wrong',
    icon: 'exclamation-thick',
  },
  open: { word: null, tone: null, icon: null },
} as const;

export type StepStanding = keyof typeof STANDINGS;

interface StepHeadingProps {
  step: Step;
  position: number;
  standing: StepStanding;
  photoCount: number;
}

export function StepHeading({
  step,
  position,
  standing,
  photoCount,
}: StepHeadingProps): ReactElement {
  const { colors } = useTheme();
  const { word, tone, icon } = STANDINGS[standing];
  // Beside the longest word it would wrap, and push this step's photos below its neighbours'.
  const count = standing !== 'flagged' && describeStepPhotos(step, photoCount);

  return (
    <View style={styles.heading}>
      <View
        aria-hidden
        style={[
          styles.marker,
          { backgroundColor: colors[tone ?? 'mutedSoft'] },
        ]}
      >
        {icon ? (
          <Icon name={icon} color="card" size={size.iconSmall} />
        ) : (
          <Text
            variant="caption"
            strong
            color={tone ? 'card' : 'muted'}
            allowFontScaling={false}
          >
            {position}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <Text variant="heading" heading={3}>
          {step.name}
        </Text>
        <Text variant="caption" color="muted">
          {word && (
            <Text variant="caption" strong color={tone}>
              {word()}
            </Text>
          )}
          {word && count && ' · '}
          {count}
        </Text>
        {step.archived && (
          <Text variant="caption" color="muted">
            {i18n.t('This step has been deleted from the master.')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  marker: {
    width: size.marker,
    height: size.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1 },
});
