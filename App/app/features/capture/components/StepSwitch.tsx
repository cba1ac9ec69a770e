import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n, type Step } from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { LocalPhoto } from '@app/data';
import { describeStepPhotos } from '@app/features/shipments/describeStepPhotos';
import { radius, size, space } from '@app/theme';

interface StepSwitchProps {
  reference: string;
  steps: readonly Step[];
  step: Step;
  photos: readonly LocalPhoto[];
  onChoose: (stepId: string) => void;
}

/** Says where the next photo goes, and opens the list of steps. */
export function StepSwitch({
  reference,
  steps,
  step,
  photos,
  onChoose,
}: StepSwitchProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const choices = choosing
    ? steps.map(each => ({
        value: each.id,
        label: each.name,
        detail: describeStepPhotos(
          each,
          photos.filter(photo => photo.stepId === each.id).length,
        ),
      }))
    : [];

  return (
    <>
      <View role="heading" aria-level={1} style={styles.title}>
        <Touchable
          accessibilityHint={i18n.t('Changes the step')}
          onPress={() => setChoosing(true)}
          style={styles.button}
        >
          <View style={styles.name}>
            <Text variant="heading" numberOfLines={1} style={styles.shrinks}>
              {step.name}
            </Text>
            <Icon name="chevron-down" color="accent" />
          </View>
          <Text variant="caption" color="muted" centered numberOfLines={1}>
            {i18n.t('Step {number} of {count}', {
              number: steps.indexOf(step) + 1,
              count: steps.length,
            })}{' '}
            · {reference}
          </Text>
        </Touchable>
      </View>
      <ChoiceSheet
        title={i18n.t({ id: 'Step [of a job]', message: 'Step' })}
        visible={choosing}
        choices={choices}
        value={step.id}
        onChoose={onChoose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
  button: {
    minHeight: size.primary,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  shrinks: { flexShrink: 1 },
});
