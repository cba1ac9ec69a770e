import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, size } from '@app/theme';

interface SplitViewProps {
  list: ReactNode;
  /** The pane that stays where there is room for only one. */
  main?: 'list' | 'detail';
  /** Gives the detail the whole width, while the list keeps its scroll position. */
  listHidden?: boolean;
  /** For a table: on a desk, the list takes the larger share. */
  wideList?: boolean;
  /** Gives a wide list the whole width. */
  detailHidden?: boolean;
  children: ReactNode;
}

/** Puts a list beside its detail where there is room for both. */
export function SplitView({
  list,
  main = 'detail',
  listHidden,
  wideList,
  detailHidden,
  children,
}: SplitViewProps): ReactElement {
  const styles = useStyles();
  const onDesk = useWidthClass() === 'desk';
  const listAlone = !onDesk && main === 'list';
  // Once there, the list is only hidden, so that turning a tablet does not close a sheet that it opened.
  const [hadList, setHadList] = useState(false);
  const hasList = Boolean(list) && (onDesk || listAlone || hadList);
  if (hasList !== hadList) setHadList(hasList);
  const hidden = !listAlone && (!onDesk || listHidden);

  return (
    <View style={styles.split}>
      {hasList && (
        <View
          role="region"
          aria-label={i18n.t({ id: 'List [noun]', message: 'List' })}
          aria-hidden={hidden}
          style={[
            listAlone ? styles.fill : styles.list,
            wideList && styles.wide,
            hidden && styles.hidden,
          ]}
        >
          {list}
        </View>
      )}
      {!listAlone && (
        <View
          aria-hidden={detailHidden}
          style={[
            styles.fill,
            wideList && styles.besideWide,
            detailHidden && styles.hidden,
          ]}
        >
          {children}
        </View>
      )}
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
  wide: { flex: 1.25 },
  besideWide: { minWidth: size.detailPane },
  hidden: Platform.select({
    web: { display: 'none' },
    // What is not displayed loses its size on Android, and its views on iOS.
    default: {
      position: 'absolute',
      height: '100%',
      opacity: 0,
      pointerEvents: 'none',
    },
  }),
  fill: { flex: 1 },
}));
