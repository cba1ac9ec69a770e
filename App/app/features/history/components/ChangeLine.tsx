import type { ReactElement } from 'react';

import { i18n, type ValueChange, withTitle } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { TagText } from '@app/features/tagKinds/PresentedTag';

interface ChangeLineProps {
  /** One of `changesInWords`. */
  change: ValueChange;
  /** The value went with its photo or shipment, so nobody cleared it. */
  gone: boolean;
  formatTime: (instant: string) => string;
}

/** Marks where a value goes in the sentence, so that it can be drawn in its own way. Nobody can store this character. */
const SLOT = '\0';

function sentenceFor(
  label: string,
  value: string | null,
  earlier: string | null,
): string {
  const now = SLOT + value + SLOT;
  const before = SLOT + earlier + SLOT;
  if (!earlier)
    return value
      ? i18n.t('{label}: {value}', { label, value: now })
      : i18n.t('{label}: cleared', { label });
  return value
    ? i18n.t('{label}: {value}, was {earlier}', {
        label,
        value: now,
        earlier: before,
      })
    : i18n.t(
        {
          id: '{label}: cleared, was {earlier} [a field was emptied]',
          message: '{label}: cleared, was {earlier}',
        },
        { label, earlier: before },
      );
}

/** "Seal number: SL9999, was SL1234". */
export function ChangeLine({
  change,
  gone,
  formatTime,
}: ChangeLineProps): ReactElement {
  const { kind, from, to } = change;
  const [value, earlier] = gone || from === to ? [from, null] : [to, from];
  const parts = sentenceFor(withTitle(change), value, earlier).split(SLOT);
  const show = (text: string, key: number): ReactElement => (
    <TagText
      key={key}
      variant="callout"
      item={{ kind }}
      tag={{ value: change.field === 'dueAt' ? formatTime(text) : text }}
    />
  );
  return (
    <Text variant="callout" color="muted" selectable>
      {parts.map((part, index) => (index % 2 ? show(part, index) : part))}
    </Text>
  );
}
