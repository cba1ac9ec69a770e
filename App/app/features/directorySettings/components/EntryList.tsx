import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';

import { i18n, isFoundIn, type NamedChoice } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import type { IconName } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { useOnline } from '@app/data';
import { SHORT_LIST } from '@app/features/directory/components/DirectorySheet';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import { useWidthClass } from '@app/hooks/useWidthClass';

const ROWS_AT_ONCE = 100;

export type EntryListWords = Record<
  'title' | 'add' | 'search' | 'none' | 'about',
  string
>;

interface EntryListProps<Entry> {
  words: EntryListWords;
  icon: IconName;
  entries: Entry[];
  describe: (
    entry: Entry,
  ) => Pick<ComponentProps<typeof Row>, 'detail' | 'badge'>;
  /** With an id, or `new`. */
  onOpen: (id: string) => void;
  /** Settings for them all, which stand above the list. */
  children?: ReactNode;
}

/** The page of all customers, or of all sites. */
export function EntryList<Entry extends NamedChoice>({
  words,
  icon,
  entries,
  describe,
  onOpen,
  children,
}: EntryListProps<Entry>): ReactElement {
  const online = useOnline();
  const onDesk = useWidthClass() === 'desk';
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(ROWS_AT_ONCE);
  const found = entries.filter(({ name }) => isFoundIn([name], query));
  const search = {
    label: words.search,
    placeholder: i18n.t('Name'),
    value: query,
    onChange: setQuery,
  };
  const add = { icon: 'plus', onPress: () => onOpen('new') } as const;

  function group(archived: boolean): ReactNode {
    const rows = found.filter(entry => entry.archived === archived);
    if (rows.length === 0) return null;
    return (
      <Group
        {...(archived
          ? {
              label: i18n.t({
                id: 'Archived [a list of customers or sites]',
                message: 'Archived',
              }),
            }
          : { footer: words.about })}
      >
        {rows.slice(0, most).map(entry => (
          <Row
            key={entry.id}
            label={entry.name}
            {...describe(entry)}
            onPress={() => onOpen(entry.id)}
          />
        ))}
        {rows.length > most && (
          <Row
            kind="action"
            label={i18n.t('Show more')}
            onPress={() => setMost(most + ROWS_AT_ONCE)}
          />
        )}
      </Group>
    );
  }

  function content(): ReactElement {
    if (entries.length === 0)
      return (
        <EmptyState
          icon={icon}
          title={words.none}
          message={words.about}
          action={{ ...add, label: words.add }}
        />
      );
    if (found.length === 0)
      return (
        <EmptyState
          icon="magnify"
          title={i18n.t('Nothing matches')}
          message={i18n.t('Try part of the name.')}
        />
      );
    return (
      <>
        {!query && children}
        {group(false)}
        {group(true)}
      </>
    );
  }

  return (
    <WhenLoaded title={words.title}>
      {() => (
        <Screen
          title={words.title}
          back={!onDesk}
          search={entries.length > SHORT_LIST || query ? search : undefined}
          actions={
            entries.length > 0 && (
              <Button
                {...add}
                label={i18n.t({
                  id: 'New [adds a customer or site]',
                  message: 'New',
                })}
                accessibilityLabel={words.add}
                disabled={!online}
              />
            )
          }
        >
          <OfflineNote />
          {content()}
        </Screen>
      )}
    </WhenLoaded>
  );
}
