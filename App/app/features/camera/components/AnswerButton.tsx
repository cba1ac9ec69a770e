import type { ReactElement } from 'react';

import { CHECK_LABELS, i18n } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { useIsSettled } from '@app/components/TapGuard';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { CHECK_LOOKS } from '@app/features/photos/checkLooks';
import { makeStyles, opacity, radius, size, useTheme } from '@app/theme';

import type { Answer } from '../intake';

interface AnswerButtonProps {
  answer: Answer;
  /** Any text that changes with the check being answered. Absent while the camera cannot shoot. */
  question: string | undefined;
  onPress: () => void;
}

/**
 * A shutter that also answers a check. It waits until a new question has been in view for longer than a double tap.
 * It is disabled rather than covered, because a busy phone delivers taps that landed before a cover was drawn.
 */
export function AnswerButton({
  answer,
  question,
  onPress,
}: AnswerButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const seen = useIsSettled({ offer: question, fromStart: true });
  const disabled = !seen || question === undefined;
  const { tone, icon } = CHECK_LOOKS[answer];
  return (
    <Touchable
      aria-label={CHECK_LABELS[answer]()}
      accessibilityHint={i18n.t('Takes the photo')}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[tone] },
        disabled && styles.waiting,
      ]}
    >
      <Icon name={icon} color="card" size={size.iconLarge} />
      <Text variant="heading" color="card" centered>
        {CHECK_LABELS[answer]()}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    flexShrink: 1,
    width: size.thumbnail,
    minHeight: size.shutter,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  waiting: { opacity: opacity.disabled },
}));
