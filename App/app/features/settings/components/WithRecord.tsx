import { Fragment, type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';

import { WhenLoaded } from './WhenLoaded';

interface WithRecordProps<Stored> {
  title: string;
  notFound: string;
  /** From the address. With `new`, the form gets no record. */
  id: string;
  records: readonly Stored[];
  children: (record: Stored | undefined) => ReactElement;
}

/** Finds the record that an editor's address names, or says that there is none. */
export function WithRecord<Stored extends { id: string }>({
  title,
  notFound,
  id,
  records,
  children,
}: WithRecordProps<Stored>): ReactElement {
  const stored = records.find(each => each.id === id);
  // Outlives the record: if a colleague deletes it, what was typed here must not vanish.
  const [last, setLast] = useState(stored);
  if (stored && stored !== last) setLast(stored);
  const record = last?.id === id ? last : undefined;

  return (
    <WhenLoaded title={title}>
      {() =>
        record || id === 'new' ? (
          <Fragment key={id}>{children(record)}</Fragment>
        ) : (
          <Screen title={title}>
            <EmptyState
              icon="magnify"
              title={notFound}
              message={i18n.t(
                'It may have been deleted. Go back to see the others.',
              )}
            />
          </Screen>
        )
      }
    </WhenLoaded>
  );
}
