import type { ReactElement } from 'react';

import { type Conflict, i18n } from '@stowshot/data';

import { BothValues } from '@app/components/BothValues';
import { type Entry, operationOf, useNames } from '@app/data';

import { fieldWords } from '../fieldWording';
import { ValueText } from './ValueText';

interface CrossedValuesProps {
  entry: Entry;
  conflict: Conflict;
}

/** What a refused entry would have set, beside what a colleague has set. */
export function CrossedValues({
  entry,
  conflict: { field, stored, byName },
}: CrossedValuesProps): ReactElement | null {
  const {
    label,
    kind = 'text',
    show,
  } = fieldWords(field, entry.shipmentId, useNames());
  const operation = operationOf(entry);
  const mine = operation.sets(entry)[field];
  if (mine === stored) return null;
  return (
    <BothValues
      label={label}
      byName={byName}
      theirs={<ValueText kind={stored ? kind : 'text'} value={show(stored)} />}
      mine={
        <ValueText
          kind={mine ? kind : 'text'}
          value={operation.erases ? i18n.t('Delete the photo') : show(mine)}
        />
      }
    />
  );
}
