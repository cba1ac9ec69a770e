import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { PinPad } from '@app/components/PinPad';
import { TapGuard } from '@app/components/TapGuard';
import { Text } from '@app/components/Text';
import { useAlert } from '@app/hooks/useAlert';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { space, useTheme } from '@app/theme';

import { type PinTask, usePinEntry } from '../hooks/usePinEntry';
import { usePinWait } from '../hooks/usePinWait';

/** Fills a screen with the pad on which a worker enters or changes their PIN. */
export function PinForm(task: PinTask): ReactElement {
  const { colors } = useTheme();
  const onPhone = useWidthClass() === 'phone';
  const { label, busy, failure, take } = usePinEntry(task);
  const wait = usePinWait(task.workerId);
  const message = wait ?? failure;
  useAlert(failure ?? false);

  return (
    <View style={[styles.form, onPhone && styles.underTheThumb]}>
      <PinPad label={label} busy={busy} disabled={!!wait} onPin={take}>
        {busy && (
          <ActivityIndicator
            accessibilityLabel={i18n.t('Checking the PIN')}
            color={colors.accent}
          />
        )}
        {!!message && !busy && (
          <Text
            variant="callout"
            color="wrong"
            strong
            centered
            role={wait ? 'timer' : 'alert'}
          >
            {message}
          </Text>
        )}
      </PinPad>
      <TapGuard fromStart />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  underTheThumb: { justifyContent: 'flex-end' },
});
