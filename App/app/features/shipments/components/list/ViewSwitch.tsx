import type { ReactElement } from 'react';

import { Chip, ChipTrack } from '@app/components/Chip';
import { useStoreDispatch } from '@app/redux';

import { tableSwitched } from '../../slice';

export function ViewSwitch({ asTable }: { asTable: boolean }): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <ChipTrack label="View">
      {[false, true].map(table => (
        <Chip
          key={String(table)}
          joined
          role="radio"
          label={table ? 'Table' : 'Cards'}
          selected={table === asTable}
          onPress={() => dispatch(tableSwitched(table))}
        />
      ))}
    </ChipTrack>
  );
}
