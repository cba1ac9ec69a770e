import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { type ColorName, fonts, makeStyles, typography } from '@app/theme';
import { lightColors } from '@app/tokens';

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

const GROUPED_CONTAINER_NUMBER = /\b([A-Z]{4}) (\d{6}) (\d)\b/g;

/** A line must not break at the spaces inside a container number. */
function keepNumbersWhole(text: string): string {
  return text.replace(GROUPED_CONTAINER_NUMBER, '$1\u00A0$2\u00A0$3');
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  mono,
  centered,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      {...props}
      style={[
        styles.text,
        styles[variant],
        inks[color],
        strong && styles.strong,
        mono && styles.mono,
        centered && styles.centered,
        style,
      ]}
    >
      {typeof children === 'string' ? keepNumbersWhole(children) : children}
    </NativeText>
  );
}

// In a browser these become classes. Inline styles would be worked out again for each piece of text.
const styles = StyleSheet.create({
  ...typography,
  ...fonts,
  text: { textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
});

const useInks = makeStyles(({ colors }) =>
  Object.fromEntries(
    (Object.keys(lightColors) as ColorName[]).map(name => [
      name,
      { color: colors[name] },
    ]),
  ),
);
