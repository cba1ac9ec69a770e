import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, size } from '@app/theme';

interface SplitViewProps {
  /** Shown only on a desk. */
  list: ReactNode;
  /** Gives the detail the whole width, while the list keeps its scroll position. */
  listHidden?: boolean;
  children: ReactNode;
}

/** Puts a list beside its detail where there is room for both. */
export function SplitView({
  list,
  listHidden,
  children,
}: SplitViewProps): ReactElement {
  const styles = useStyles();
  const onDesk = useWidthClass() === 'desk';
  return (
    <View style={styles.split}>
      {onDesk && list && (
        <View
          role="region"
          aria-label="List"
          style={listHidden ? styles.hidden : styles.list}
        >
          {list}
        </View>
      )}
      <View style={styles.detail}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  list: {
    width: size.listPane,
    borderRightWidth: size.hairline,
    borderColor: colors.separator,
  },
  hidden: { display: 'none' },
  detail: { flex: 1 },
}));
