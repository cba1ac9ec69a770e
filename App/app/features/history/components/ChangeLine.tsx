import type { ReactElement } from 'react';

import {
  displayTagValue,
  isMonospaced,
  type ValueChange,
} from '@stowshot/data';

import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';

interface ChangeLineProps {
  change: ValueChange;
  /** The value went with its photo or shipment, so nobody cleared it. */
  deleted: boolean;
}

/** "Seal number: SL9999, was SL1234". */
export function ChangeLine({
  change: { label, kind, from, to },
  deleted,
}: ChangeLineProps): ReactElement {
  const [value, earlier] = deleted ? [from, null] : [to, from];
  const show = (text: string): ReactElement =>
    isMonospaced(kind) ? (
      <NumberText variant="callout" kind={kind} value={text} />
    ) : (
      <Text variant="callout">{displayTagValue(kind, text)}</Text>
    );
  return (
    <Text variant="callout" color="muted" selectable>
      {label}: {value ? show(value) : 'cleared'}
      {!!earlier && <>, was {show(earlier)}</>}
    </Text>
  );
}
