import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';

interface FlaggedChipProps {
  flagged: 'true' | undefined;
  onChange: (change: { flagged: 'true' | undefined }) => void;
}

/** Narrows a list to what shows damage or failed a check. */
export function FlaggedChip({
  flagged,
  onChange,
}: FlaggedChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      icon="flag-outline"
      label="Damage"
      accessibilityLabel="Damage or failed checks"
      selected={!!flagged}
      onPress={() => onChange({ flagged: flagged ? undefined : 'true' })}
    />
  );
}
