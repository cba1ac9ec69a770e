import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ColorName, fonts, typography, useTheme } from '@app/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  mono?: boolean;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  mono,
  centered,
  heading,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      role={heading && 'heading'}
      aria-level={heading}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        strong && fonts.strong,
        mono && fonts.mono,
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
