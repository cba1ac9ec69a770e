import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { checkResultOf, type TagKind } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { notify, notifyOfError } from '@app/components/Notice';
import { NumberText } from '@app/components/NumberText';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { useDevice } from '@app/device';
import { CheckBadge } from '@app/features/flags/components/CheckBadge';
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
  const device = useDevice();
  const copy = (): void =>
    void device
      .copyText(value)
      .then(() => notify(`${label} copied`), notifyOfError);

  const result = kind === 'check' && checkResultOf(value);
  if (result)
    return <Row label={label} trailing={<CheckBadge result={result} />} />;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <NumberText
          selectable
          variant={kind ? 'body' : 'caption'}
          mono={kind !== 'text'}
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
        onPress={copy}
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
