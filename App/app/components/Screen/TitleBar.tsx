import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { useGoBack } from './useGoBack';

/** The characters that fit between Back and three actions on a phone. */
const SHORT_TITLE = 14;
/** The same on anything wider, where the type is larger and the actions have labels. */
const SHORT_WIDE_TITLE = 24;

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** False for a pane beside its list, which needs no way back. */
  back?: boolean;
  /** At most three buttons, beside the title. */
  actions?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  back = true,
  actions,
}: TitleBarProps): ReactElement {
  const goBack = useGoBack();
  const onPhone = useWidthClass() === 'phone';
  const leave = back && goBack;

  function titleVariant(): 'largeTitle' | 'title' | 'heading' {
    if (leave && onPhone)
      return actions && title.length > SHORT_TITLE ? 'heading' : 'title';
    return title.length > SHORT_WIDE_TITLE ? 'title' : 'largeTitle';
  }

  return (
    <View style={styles.titleRow}>
      {leave && (
        <IconButton
          icon="arrow-left"
          label={i18n.t({ id: 'Back [to the last screen]', message: 'Back' })}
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
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.row,
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
  },
  back: { marginLeft: -space.sm, marginRight: -space.xs },
  titles: { flex: 1 },
});
