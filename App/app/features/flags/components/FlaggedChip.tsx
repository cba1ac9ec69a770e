import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';

interface FlaggedChipProps {
  flagged: 'true' | undefined;
  /** Only the flag, where the word would push the chip out of view. */
  compact?: boolean;
  onChange: (change: { flagged: 'true' | undefined }) => void;
}

/** Narrows a list to what shows damage or failed a check. */
export function FlaggedChip({
  flagged,
  compact,
  onChange,
}: FlaggedChipProps): ReactElement {
  return (
    <Chip
      role="checkbox"
      icon="flag-outline"
      label={compact ? '' : 'Damage'}
      accessibilityLabel="Damage or failed checks"
      selected={!!flagged}
      onPress={() => onChange({ flagged: flagged ? undefined : 'true' })}
    />
  );
}
