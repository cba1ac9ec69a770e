import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n, isFoundIn, type NamedChoice } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { Sheet, SheetSearch } from '@app/components/Sheet';
import { useCustomers, useSites } from '@app/data';

/** A list of customers or sites that is longer than this gets a search box. */
export const SHORT_LIST = 8;
const MOST_SHOWN = 50;

export interface DirectorySheetProps {
  visible?: boolean;
  title?: string;
  /** Null ticks "None", and undefined nothing. */
  value: string | null | undefined;
  /** What having none means here, if not "None". */
  noneLabel?: string;
  /** For a filter. Otherwise an archived one is offered only if it is the value. */
  withArchived?: boolean;
  onChoose: (id: string | null) => void;
  onClose: () => void;
}

function DirectorySheet({
  title,
  searchLabel,
  entries,
  value,
  noneLabel = i18n.t('None'),
  withArchived,
  onChoose,
  onClose,
}: DirectorySheetProps & {
  title: string;
  searchLabel: string;
  entries: readonly NamedChoice[];
}): ReactElement {
  const [query, setQuery] = useState('');
  const offered = entries.filter(
    ({ id, archived }) => withArchived || !archived || id === value,
  );
  const found = offered.filter(({ name }) => isFoundIn([name], query));
  const shown = found.filter(
    ({ id }, index) => index < MOST_SHOWN || id === value,
  );
  const isLong = offered.length > SHORT_LIST;

  const choice = (
    id: string | null,
    label: string,
    detail?: string,
  ): ReactElement => (
    <ChoiceRow
      key={id}
      label={label}
      detail={detail}
      selected={id === value}
      onPress={() => {
        onClose();
        onChoose(id);
      }}
    />
  );
  const list =
    query && found.length === 0 ? (
      <EmptyState
        icon="magnify"
        title={i18n.t('Nothing matches')}
        message={i18n.t('Try part of the name.')}
      />
    ) : (
      <View role="radiogroup" aria-label={title}>
        <Group
          footer={
            shown.length < found.length
              ? i18n.t('Search to find the others.')
              : undefined
          }
        >
          {!query && choice(null, noneLabel)}
          {shown.map(({ id, name, archived }) =>
            choice(
              id,
              name,
              archived
                ? i18n.t({
                    id: 'Archived [a customer or site]',
                    message: 'Archived',
                  })
                : undefined,
            ),
          )}
        </Group>
      </View>
    );

  return (
    <Sheet visible title={title} scroll={!isLong} onClose={onClose}>
      {isLong ? (
        <SheetSearch
          label={searchLabel}
          placeholder={i18n.t('Name')}
          value={query}
          onChange={setQuery}
        >
          {list}
        </SheetSearch>
      ) : (
        list
      )}
    </Sheet>
  );
}

/** Asks for one customer or none, and closes on the answer. */
export function CustomerSheet({
  visible = true,
  title = i18n.t('Customer'),
  ...props
}: DirectorySheetProps): ReactElement | null {
  const entries = useCustomers();
  if (!visible) return null;
  return (
    <DirectorySheet
      {...props}
      title={title}
      searchLabel={i18n.t('Search customers')}
      entries={entries}
    />
  );
}

/** Asks for one site or none, and closes on the answer. */
export function SiteSheet({
  visible = true,
  title = i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' }),
  ...props
}: DirectorySheetProps): ReactElement | null {
  const entries = useSites();
  if (!visible) return null;
  return (
    <DirectorySheet
      {...props}
      title={title}
      searchLabel={i18n.t('Search sites')}
      entries={entries}
    />
  );
}
