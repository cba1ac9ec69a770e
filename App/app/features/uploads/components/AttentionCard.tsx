import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { type Action, Button } from '@app/components/Button';
import { InlineMessage } from '@app/components/InlineMessage';
import { space } from '@app/theme';

/** A way on from a refusal. */
export type Way = Action & { kind: 'primary' | 'secondary' | 'destructive' };

interface AttentionCardProps {
  /** An EntryRow. */
  heading: ReactElement;
  reason: string;
  ways: Way[];
  /** What the person needs to see in order to decide. */
  children?: ReactNode;
}

/** Something that the server refused, its reason, and the ways on. */
export function AttentionCard({
  heading,
  reason,
  ways,
  children,
}: AttentionCardProps): ReactElement {
  return (
    <View>
      {heading}
      <View style={styles.body}>
        <InlineMessage tone="wrong" message={reason} />
        {children}
        <View style={styles.ways}>
          {ways.map(way => (
            <Button key={way.label} {...way} style={styles.way} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
});
