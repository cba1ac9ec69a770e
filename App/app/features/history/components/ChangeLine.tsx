import type { ReactElement } from 'react';

import {
  displayTagValue,
  isMonospaced,
  type ValueChange,
  withTitle,
} from '@stowshot/data';

import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';

interface ChangeLineProps {
  change: ValueChange;
  /** The value went with its photo or shipment, so nobody cleared it. */
  gone: boolean;
}

/** "Seal number: SL9999, was SL1234". */
export function ChangeLine({ change, gone }: ChangeLineProps): ReactElement {
  const { kind, from, to } = change;
  const [value, earlier] = gone || from === to ? [from, null] : [to, from];
  const show = (text: string): ReactElement =>
    isMonospaced(kind) ? (
      <NumberText variant="callout" kind={kind} value={text} />
    ) : (
      <Text variant="callout">{displayTagValue(kind, text)}</Text>
    );
  return (
    <Text variant="callout" color="muted" selectable>
      {withTitle(change)}: {value ? show(value) : 'cleared'}
      {!!earlier && <>, was {show(earlier)}</>}
    </Text>
  );
}
