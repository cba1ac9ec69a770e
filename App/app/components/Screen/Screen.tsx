import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Frame, type FrameProps } from '@app/components/Frame';
import { IconButton } from '@app/components/IconButton';
import { SearchBox, type SearchBoxProps } from '@app/components/SearchBox';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { useGoBack } from './useGoBack';

/** The characters that fit between Back and three actions on a phone. */
const SHORT_TITLE = 14;
/** The same on anything wider, where the type is larger and the actions have labels. */
const SHORT_WIDE_TITLE = 24;

interface ScreenProps extends FrameProps {
  title: string;
  subtitle?: string;
  /** False for a pane beside its list, which needs no way back. */
  back?: boolean;
  /** At most three buttons, beside the title. */
  actions?: ReactNode;
  search?: SearchBoxProps;
  /** Stays under the search box: a row of chips, or a banner. */
  toolbar?: ReactNode;
}

/** The frame of every screen that is not an editor. */
export function Screen({
  title,
  subtitle,
  back = true,
  actions,
  search,
  toolbar,
  ...frame
}: ScreenProps): ReactElement {
  const goBack = useGoBack();
  const onPhone = useWidthClass() === 'phone';
  const leave = back && goBack;

  function titleVariant(): 'largeTitle' | 'title' | 'heading' {
    if (leave && onPhone)
      return actions && title.length > SHORT_TITLE ? 'heading' : 'title';
    return title.length > SHORT_WIDE_TITLE ? 'title' : 'largeTitle';
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {leave && (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={leave}
            style={styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text variant={titleVariant()} heading={1} numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {search && (
        <View style={styles.search}>
          <SearchBox {...search} />
        </View>
      )}
      {toolbar}
    </View>
  );
  return <Frame header={header} {...frame} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.xs, gap: space.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.row,
    paddingHorizontal: space.lg,
  },
  back: { marginLeft: -space.sm, marginRight: -space.xs },
  titles: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
});
