import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { checkResultOf, isMonospaced, type TagKind } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { NumberText } from '@app/components/NumberText';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { CheckBadge } from '@app/features/photos/components/CheckBadge';
import { useCopy } from '@app/hooks/useCopy';
import { space } from '@app/theme';

interface ValueRowProps {
  label: string;
  value: string;
  kind?: TagKind;
  error?: string | null;
}

/** A value of any length, ready to be copied into a claim. */
export function ValueRow({
  label,
  value,
  kind,
  error,
}: ValueRowProps): ReactElement {
  const copy = useCopy();

  const result = kind === 'check' && checkResultOf(value);
  if (result)
    return <Row label={label} badge={<CheckBadge result={result} />} />;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <NumberText
          selectable
          variant={kind ? 'body' : 'caption'}
          mono={!kind || isMonospaced(kind)}
          color={error ? 'wrong' : 'text'}
          kind={kind}
          value={value}
        />
        {!!error && <InlineMessage tone="wrong" message={error} />}
      </View>
      <IconButton
        small
        icon="content-copy"
        label={`Copy ${label}`}
        onPress={() => copy(label, value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1, gap: space.xxs, paddingVertical: space.md },
});
