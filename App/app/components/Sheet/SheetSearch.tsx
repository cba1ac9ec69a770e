import { ScrollView, StyleSheet, View } from 'react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { SearchBox, type SearchBoxProps } from '@app/components/SearchBox';
import { size, space } from '@app/theme';

/** A search box over its results, for a Sheet with `scroll={false}`. */
export function SheetSearch({
  children,
  ...search
}: PropsWithChildren<SearchBoxProps>): ReactElement {
  return (
    <>
      <View style={styles.search}>
        <SearchBox {...search} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  // Fixed, so that the sheet does not jump with each letter typed.
  results: { height: size.sheet },
});
