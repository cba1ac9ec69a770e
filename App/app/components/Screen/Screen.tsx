import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Frame, type FrameProps } from '@app/components/Frame';
import { SearchBox, type SearchBoxProps } from '@app/components/SearchBox';
import { useIsSideways } from '@app/hooks/useIsSideways';
import { size, space } from '@app/theme';

import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenProps extends FrameProps, TitleBarProps {
  aboveTitle?: ReactNode;
  search?: SearchBoxProps;
  besideSearch?: ReactNode;
  /** Stays under the search box: a row of chips, or a banner. */
  toolbar?: ReactNode;
}

/** The frame of every screen that is not an editor. */
export function Screen({
  title,
  subtitle,
  back,
  actions,
  aboveTitle,
  search,
  besideSearch,
  toolbar,
  ...frame
}: ScreenProps): ReactElement {
  const inOneRow = useIsSideways() && !!search;
  const header = (
    <>
      {aboveTitle}
      <TitleBar {...{ title, subtitle, back, actions }} />
      <View style={inOneRow && styles.row}>
        {search && (
          <View style={[styles.line, styles.search, inOneRow && styles.fill]}>
            <View style={styles.box}>
              <SearchBox {...search} />
            </View>
            {besideSearch}
          </View>
        )}
        {toolbar && (
          <View style={[styles.line, inOneRow && styles.beside]}>
            {toolbar}
          </View>
        )}
      </View>
    </>
  );
  return <Frame header={header} {...frame} />;
}

const styles = StyleSheet.create({
  line: { marginBottom: space.xs, gap: space.xs },
  search: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxs,
  },
  box: { flexGrow: 1, flexBasis: size.listPane / 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  beside: { maxWidth: '60%', marginLeft: -space.lg },
});
