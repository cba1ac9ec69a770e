import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Chip, ChipTrack } from '@app/components/Chip';
import { useStoreDispatch } from '@app/redux';

import { tableSwitched } from '../../slice';

export function ViewSwitch({ asTable }: { asTable: boolean }): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <ChipTrack
      label={i18n.t({ id: 'View [cards or a table]', message: 'View' })}
    >
      {[false, true].map(table => (
        <Chip
          key={String(table)}
          joined
          role="radio"
          label={
            table
              ? i18n.t({ id: 'Table [of rows and columns]', message: 'Table' })
              : i18n.t('Cards')
          }
          selected={table === asTable}
          onPress={() => dispatch(tableSwitched(table))}
        />
      ))}
    </ChipTrack>
  );
}
