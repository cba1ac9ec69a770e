import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';

interface FlaggedChipProps {
  flagged: 'true' | undefined;
  onChange: (change: { flagged: 'true' | undefined }) => void;
}

/** Narrows a list to what has an exception. */
export function FlaggedChip({
  flagged,
  onChange,
}: FlaggedChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      label="Exceptions"
      selected={!!flagged}
      onPress={() => onChange({ flagged: flagged ? undefined : 'true' })}
    />
  );
}
