import { type ReactElement, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { i18n, withoutScannerPrefix } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { useTyping } from '@app/hooks/useTyping';
import {
  fonts,
  makeStyles,
  radius,
  size,
  space,
  typography,
  useTheme,
} from '@app/theme';

export interface SearchBoxProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  maxLength?: number;
}

export function SearchBox({
  label,
  value,
  onChange,
  ...props
}: SearchBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const noteTyping = useTyping();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="magnify" color="muted" size={size.iconMedium} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        value={value}
        onChange={noteTyping}
        onChangeText={text => onChange(withoutScannerPrefix(text))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={i18n.t('Clear search')}
          color="muted"
          onPress={() => {
            onChange('');
            input.current?.focus();
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  focused: {
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: size.ring,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    color: colors.text,
    ...fonts.regular,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
  },
}));
