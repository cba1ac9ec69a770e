import { Animated, ScrollView, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { Overlay } from '@app/components/Overlay';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import {
  makeStyles,
  radius,
  raisedTheme,
  size,
  space,
  useTheme,
} from '@app/theme';

import { useSlide } from './useSlide';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** A press outside does nothing. */
  insistent?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and is a dialog on anything wider. It holds groups, as a screen does. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  const theme = useTheme();
  if (!visible) return null;
  return (
    <ThemeProvider theme={theme.dark ? raisedTheme : theme}>
      <OpenSheet {...props} />
    </ThemeProvider>
  );
}

function OpenSheet({
  title,
  onClose,
  footer,
  scroll = true,
  insistent,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const rises = useWidthClass() === 'phone';
  const { offset, dragHandlers } = useSlide(onClose);

  return (
    <Overlay
      label={title}
      insistent={insistent}
      placement={rises ? 'bottom' : 'center'}
      onClose={onClose}
    >
      <Animated.View
        style={[
          styles.sheet,
          rises
            ? [
                styles.risen,
                { paddingBottom: bottom, transform: [{ translateY: offset }] },
              ]
            : styles.dialog,
        ]}
      >
        <View {...(rises && dragHandlers)}>
          {rises && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text
              variant="title"
              heading={2}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={i18n.t({
                id: 'Dismiss [close a sheet]',
                message: 'Dismiss',
              })}
              color="muted"
              onPress={onClose}
            />
          </View>
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  risen: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  dialog: { maxWidth: size.sheet, borderRadius: radius.xl },
  handle: {
    alignSelf: 'center',
    width: size.chip,
    height: size.track,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: { flex: 1 },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
}));
