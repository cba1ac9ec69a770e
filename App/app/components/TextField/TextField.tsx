import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useId,
  useState,
} from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { i18n, joinWithStops, withoutScannerPrefix } from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { useTyping } from '@app/hooks/useTyping';
import {
  fonts,
  makeStyles,
  radius,
  size,
  space,
  type Tone,
  typography,
  useTheme,
} from '@app/theme';

/** Messages under the field. Only the most serious of them is shown. */
interface Verdicts {
  error?: string | null;
  /** The value is in order and can be saved, but is an exception. */
  flag?: string | null;
  warning?: string | null;
  valid?: string | null;
  hint?: string | null;
}

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'onChange'>, Verdicts {
  ref?: Ref<TextInput>;
  label: string;
  required?: boolean;
  /** For numbers and codes: monospaced, and never auto-corrected. */
  mono?: boolean;
  /** Inside the box, after the text: an icon button or a badge. */
  trailing?: ReactNode;
}

function gravest({
  error,
  flag,
  warning,
  valid,
  hint,
}: Verdicts): { tone: Tone; message: string; icon?: 'flag' } | null {
  if (error) return { tone: 'wrong', message: error };
  if (flag) return { tone: 'wrong', message: flag, icon: 'flag' };
  if (warning) return { tone: 'waiting', message: warning };
  if (valid) return { tone: 'done', message: valid };
  return hint ? { tone: 'muted', message: hint } : null;
}

export function TextField({
  label,
  required,
  mono,
  trailing,
  error,
  flag,
  warning,
  valid,
  hint,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  // A password that is being shown has it too, as false.
  const isPassword = input.secureTextEntry !== undefined;
  const noteTyping = useTyping();
  const verdictId = useId();
  const verdict = gravest({ error, flag, warning, valid, hint });

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.labels}>
        <Text variant="callout" strong style={styles.label}>
          {label}
        </Text>
        {required && (
          <Text variant="caption" color="muted">
            {i18n.t('Required')}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.box,
          input.readOnly && styles.fixedBox,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={!!error}
          aria-describedby={verdict ? verdictId : undefined}
          // A phone ignores the three aria attributes above, so its hint says the same.
          accessibilityHint={joinWithStops([
            required && i18n.t('Required'),
            verdict?.message,
          ])}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          {...(mono && {
            autoCorrect: false,
            spellCheck: false,
            autoComplete: 'off',
          })}
          // Enter leaves the focus here, for when the form is refused.
          {...(input.onSubmitEditing && { blurOnSubmit: false })}
          {...input}
          onChange={noteTyping}
          onChangeText={text =>
            input.onChangeText?.(isPassword ? text : withoutScannerPrefix(text))
          }
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            mono && !!input.value && styles.mono,
            mono && input.multiline && styles.rows,
            input.readOnly && styles.fixed,
          ]}
        />
        {trailing}
      </View>
      {verdict && (
        <InlineMessage key={verdict.tone} id={verdictId} {...verdict} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.xs + space.xxs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.field,
    borderColor: colors.border,
    borderWidth: size.border,
    borderRadius: radius.md,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: size.border,
  },
  wrong: { borderColor: colors.wrong, outlineColor: colors.wrong },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.row,
    padding: space.md,
    color: colors.text,
    ...fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
  },
  mono: fonts.mono,
  rows: { fontSize: typography.caption.fontSize, textAlignVertical: 'top' },
  // Without its box, it is not mistaken for an empty field that shows an example.
  fixedBox: {
    backgroundColor: colors.transparent,
    borderWidth: 0,
    outlineOffset: space.xs,
  },
  fixed: { minHeight: size.marker, padding: 0 },
}));
