import type { ComponentProps, ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Chip } from '@app/components/Chip';

interface FlaggedChipProps extends Pick<
  ComponentProps<typeof Chip>,
  'count' | 'alarming' | 'stacked'
> {
  flagged: 'true' | undefined;
  onChange: (change: { flagged: 'true' | undefined }) => void;
}

/** Narrows a list to what has an exception. */
export function FlaggedChip({
  flagged,
  onChange,
  ...look
}: FlaggedChipProps): ReactElement {
  return (
    <Chip
      {...look}
      role="checkbox"
      label={i18n.t('Exceptions')}
      selected={!!flagged}
      onPress={() => onChange({ flagged: flagged ? undefined : 'true' })}
    />
  );
}
