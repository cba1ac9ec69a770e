import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';

import { i18n, PIN_LENGTH } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useTyping } from '@app/hooks/useTyping';
import {
  makeStyles,
  opacity,
  radius,
  size,
  space,
  typography,
} from '@app/theme';

const ROWS = ['123', '456', '789'];
/** In a window lower than this, as on a small handheld, the keys are made flatter. */
const LOW_WINDOW = 640;

interface PinPadProps {
  /** Says which PIN is wanted. */
  label: string;
  /** The last PIN is being checked. */
  busy?: boolean;
  disabled?: boolean;
  /** Called with the last digit. The pad is then empty again. */
  onPin: (pin: string) => void;
  /** A message, in room that is kept for it so that the keys do not move. */
  children?: ReactNode;
}

/** Keys large enough for a glove. It also takes a keyboard or a handheld's keypad, and never raises the system's own. */
export function PinPad({
  label,
  busy,
  disabled,
  onPin,
  children,
}: PinPadProps): ReactElement {
  const styles = useStyles();
  const noteTyping = useTyping();
  const input = useRef<TextInput>(null);
  const [digits, setDigits] = useState('');
  const [focused, setFocused] = useState(false);
  const minHeight =
    useWindowDimensions().height < LOW_WINDOW ? size.primary : size.emblem;
  const filled = busy ? PIN_LENGTH : digits.length;

  function change(text: string): void {
    if (busy || disabled) return;
    const typed = text.replace(/\D/g, '').slice(0, PIN_LENGTH);
    setDigits(typed.length < PIN_LENGTH ? typed : '');
    if (typed.length === PIN_LENGTH) onPin(typed);
  }

  function press(text: string): void {
    change(text);
    input.current?.focus();
  }

  const keyFor = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => press(digits + digit)}
      style={[styles.key, styles.digit]}
    >
      <Text variant="largeTitle">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={styles.pad}>
      <Text variant="title" heading={2} centered aria-live="polite">
        {label}
      </Text>
      <View style={[styles.dots, focused && styles.focused]}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[styles.dot, place < filled && styles.filled]}
          />
        ))}
        <TextInput
          ref={input}
          aria-label={label}
          value={digits}
          onChange={noteTyping}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          blurOnSubmit={false}
          inputMode="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          caretHidden
          contextMenuHidden
          // A browser would offer to remember a password field, for whoever comes next.
          secureTextEntry={Platform.OS !== 'web'}
          style={[StyleSheet.absoluteFill, styles.unseen]}
        />
      </View>
      <View style={styles.message}>{children}</View>
      <View style={[styles.keys, disabled && styles.disabled]}>
        {ROWS.map(row => (
          <View key={row} style={[styles.row, { minHeight }]}>
            {[...row].map(keyFor)}
          </View>
        ))}
        <View style={[styles.row, { minHeight }]}>
          <View style={styles.key} />
          {keyFor('0')}
          <Touchable
            aria-label={i18n.t('Delete the last digit')}
            disabled={disabled}
            onPress={() => press(digits.slice(0, -1))}
            style={styles.key}
          >
            <Icon
              name="backspace-outline"
              color="accent"
              size={size.iconLarge}
            />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pad: { alignSelf: 'center', width: '100%', maxWidth: size.dialog },
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    marginTop: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: size.ring,
    borderColor: colors.transparent,
  },
  focused: { borderColor: colors.focus },
  dot: {
    width: size.iconMedium,
    height: size.iconMedium,
    borderRadius: radius.round,
    borderWidth: size.ring,
    borderColor: colors.border,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  unseen: { opacity: 0, ...typography.body },
  message: { justifyContent: 'center', minHeight: size.primary },
  keys: { gap: space.sm },
  disabled: { opacity: opacity.disabled },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
  digit: { backgroundColor: colors.card },
}));
