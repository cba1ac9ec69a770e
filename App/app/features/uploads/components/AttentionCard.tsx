import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { type Action, Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { space, type Tone } from '@app/theme';

const DOUBLE_TAP_MS = 500;

/** A way on from a refusal. */
export type Way = Action & {
  kind: 'primary' | 'secondary' | 'destructive';
  busy?: boolean;
};

interface AttentionCardProps {
  /** Among the cards, from 0. */
  place: number;
  /** An EntryRow. */
  heading: ReactElement;
  reason: string;
  tone?: Tone;
  ways: Way[];
  /** What the person needs to see in order to decide. */
  children?: ReactNode;
  /** Under the buttons, so that it never moves them. */
  status?: ReactNode;
}

/** Something that the server refused, its reason, and the ways on. */
export function AttentionCard({
  place,
  heading,
  reason,
  tone = 'wrong',
  ways,
  children,
  status,
}: AttentionCardProps): ReactElement {
  // A card moves up into the place of one that was settled. Its buttons wait a moment, or a double tap would settle it
  // unread.
  const isStill = useDebounce(place, DOUBLE_TAP_MS)[0] === place;
  return (
    <Group
      label={place === 0 ? i18n.t('Needs attention') : undefined}
      style={styles.card}
    >
      <View role="group" aria-label={reason}>
        {heading}
        <View style={styles.body}>
          <Banner tone={tone} message={reason} />
          {children}
          <View style={styles.ways}>
            {ways.map(way => (
              <Button
                key={way.label}
                large
                {...way}
                onPress={() => isStill && way.onPress()}
                style={[styles.way, way.kind === 'primary' && styles.main]}
              />
            ))}
          </View>
          {status}
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.lg },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1, minWidth: '30%' },
  main: { minWidth: '100%' },
});
