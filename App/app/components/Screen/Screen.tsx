import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Frame, type FrameProps } from '@app/components/Frame';
import { SearchBox, type SearchBoxProps } from '@app/components/SearchBox';
import { space } from '@app/theme';

import { TitleBar, type TitleBarProps } from './TitleBar';

interface ScreenProps extends FrameProps, TitleBarProps {
  search?: SearchBoxProps;
  /** Stays under the search box: a row of chips, or a banner. */
  toolbar?: ReactNode;
}

/** The frame of every screen that is not an editor. */
export function Screen({
  title,
  subtitle,
  back,
  actions,
  search,
  toolbar,
  ...frame
}: ScreenProps): ReactElement {
  const header = (
    <>
      <TitleBar {...{ title, subtitle, back, actions }} />
      {search && (
        <View style={[styles.line, styles.search]}>
          <SearchBox {...search} />
        </View>
      )}
      {toolbar && <View style={styles.line}>{toolbar}</View>}
    </>
  );
  return <Frame header={header} {...frame} />;
}

const styles = StyleSheet.create({
  line: { marginBottom: space.xs, gap: space.xs },
  search: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
});
