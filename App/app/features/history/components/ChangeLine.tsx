import type { ReactElement } from 'react';

import { type ValueChange, withTitle } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { TagText } from '@app/features/tagKinds/PresentedTag';

interface ChangeLineProps {
  /** One of `changesInWords`. */
  change: ValueChange;
  /** The value went with its photo or shipment, so nobody cleared it. */
  gone: boolean;
  formatTime: (instant: string) => string;
}

/** "Seal number: SL9999, was SL1234". */
export function ChangeLine({
  change,
  gone,
  formatTime,
}: ChangeLineProps): ReactElement {
  const { kind, from, to } = change;
  const [value, earlier] = gone || from === to ? [from, null] : [to, from];
  const show = (text: string): ReactElement => (
    <TagText
      variant="callout"
      item={{ kind }}
      tag={{ value: change.field === 'dueAt' ? formatTime(text) : text }}
    />
  );
  return (
    <Text variant="callout" color="muted" selectable>
      {withTitle(change)}: {value ? show(value) : 'cleared'}
      {!!earlier && <>, was {show(earlier)}</>}
    </Text>
  );
}
