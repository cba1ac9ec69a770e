import type { ReactElement } from 'react';

import { damageFlag, describeFlag, i18n } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { FlagLine } from '@app/features/photos/components/FlagLine';

const MOST_NOTES = 4;

/** The damage notes of a step's photos. Several photos of one dent often share a note, which shows once. */
export function StepDamage({
  notes,
}: {
  notes: readonly string[];
}): ReactElement {
  const distinct = [...new Set(notes)];
  return (
    <>
      {distinct.slice(0, MOST_NOTES).map(note => (
        <FlagLine key={note} text={describeFlag(damageFlag({ note }))} />
      ))}
      {distinct.length > MOST_NOTES && (
        <Text variant="callout" color="muted">
          {i18n.t(
            'and {count, plural, one {# other note} other {# other notes}}',
            { count: distinct.length - MOST_NOTES },
          )}
        </Text>
      )}
    </>
  );
}
