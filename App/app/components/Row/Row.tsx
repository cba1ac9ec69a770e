import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { size, useTheme } from '@app/theme';

import { RowContent, type RowLabel, rowStyles } from './RowContent';

const LABEL_COLORS = {
  link: undefined,
  action: 'accent',
  destructive: 'wrong',
} as const;

interface RowProps extends RowLabel {
  value?: string;
  badge?: ReactNode;
  /** A control at the row's end. */
  trailing?: ReactNode;
  /** Without it, the row only shows something. */
  onPress?: () => void;
  /** A link leads elsewhere and has a chevron; the others act at once. */
  kind?: keyof typeof LABEL_COLORS;
  /** Its page is the one open beside the list. */
  selected?: boolean;
  /** For a link that unfolds in place. */
  expanded?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Row({
  value,
  badge,
  trailing,
  onPress,
  kind = 'link',
  selected,
  expanded,
  disabled,
  accessibilityLabel,
  ...label
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const fold = expanded ? 'chevron-up' : 'chevron-down';
  const content = (
    <>
      <RowContent {...label} color={disabled ? 'muted' : LABEL_COLORS[kind]}>
        {!!value && (
          <Text color="muted" style={rowStyles.words}>
            {value}
          </Text>
        )}
        {badge}
      </RowContent>
      {trailing}
    </>
  );
  if (!onPress && !disabled)
    return <View style={rowStyles.row}>{content}</View>;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-current={selected ? 'page' : undefined}
      accessibilityState={{ selected }}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={onPress}
      style={[
        rowStyles.row,
        selected && { backgroundColor: colors.accentSoft },
      ]}
    >
      {content}
      {kind === 'link' && !disabled && (
        <Icon
          name={expanded === undefined ? 'chevron-right' : fold}
          color="border"
          size={size.iconMedium}
        />
      )}
    </Touchable>
  );
}
