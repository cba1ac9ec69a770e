import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Scroller } from '@app/components/Scroller';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, size, space } from '@app/theme';

export interface FrameProps {
  /** How wide the column of content may grow. */
  width?: 'readable' | 'wide' | 'full';
  /** False when the content scrolls by itself, as a FlatList does. */
  scroll?: boolean;
  /** For long content that may hold no control: the keyboard then needs a stop on it to scroll it. */
  textOnly?: boolean;
  /** Pull to refresh. A FlatList takes `useRefreshControl` instead. */
  onRefresh?: () => Promise<unknown>;
  /** The main actions, which stay under the thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What Screen and Editor share: a header, content and footer that keep clear of the notch, home bar and keyboard. */
export function Frame({
  header,
  width = 'readable',
  scroll = true,
  textOnly,
  onRefresh,
  footer,
  children,
}: FrameProps & { header: ReactNode }): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const aboveTabBar = useWidthClass() !== 'desk' && inTabs;
  const column: ViewStyle = {
    alignSelf: 'center',
    width: '100%',
    maxWidth: width === 'full' ? undefined : size[width],
  };

  return (
    <SafeAreaView
      edges={aboveTabBar ? ['top', 'left', 'right'] : undefined}
      style={styles.frame}
    >
      {/* Inside the safe area, or the room for the home bar would stay empty above the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={column}>{header}</View>
        {scroll ? (
          <Scroller
            refreshControl={refreshControl}
            tabIndex={textOnly ? 0 : undefined}
            style={styles.scroller}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </Scroller>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[column, styles.actions]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scroller: { flex: 1, outlineOffset: -size.ring },
  content: { flexGrow: 1, paddingTop: space.sm },
  footer: { borderTopWidth: size.hairline, borderColor: colors.separator },
  actions: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
