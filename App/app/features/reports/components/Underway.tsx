import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Progress } from '@app/components/Progress';
import { size } from '@app/theme';

interface UnderwayProps {
  label: string;
  detail?: string;
  fraction?: number;
}

/** Stands in for a report that is being made or fetched. */
export function Underway({
  label,
  detail,
  fraction,
}: UnderwayProps): ReactElement {
  return (
    <EmptyState icon="file-document-outline" title={label} message={detail}>
      <View style={styles.bar}>
        <Progress label={label} fraction={fraction} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.dialog },
});
