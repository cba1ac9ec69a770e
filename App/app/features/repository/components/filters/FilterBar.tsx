import { type ReactElement, useState } from 'react';

import type { NamedChoice } from '@stowshot/data';

import { Chip, ChipRow } from '@app/components/Chip';
import { type Choice, ChoiceSheet } from '@app/components/ChoiceSheet';
import {
  useAllSteps,
  useCustomers,
  useIsCustomersViewer,
  useMasterName,
  usePeople,
  usePersonName,
  useSites,
} from '@app/data';
import {
  CustomerSheet,
  SiteSheet,
} from '@app/features/directory/components/DirectorySheet';
import { FlaggedChip } from '@app/features/photos/components/FlaggedChip';
import { describeRange } from '@app/utils/days';

import { NO_FILTER, type RepositoryFilter } from '../../repositoryFilter';
import { DateSheet } from './DateSheet';

type FilterName = 'Customer' | 'Site' | 'Step' | 'User' | 'Date';

interface FilterBarProps {
  filter: RepositoryFilter;
  onChange: (change: RepositoryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const steps = useAllSteps();
  const masterNameOf = useMasterName();
  const customers = useCustomers();
  const sites = useSites();
  const isCustomersViewer = useIsCustomersViewer();
  const people = usePeople();
  const nameOf = usePersonName();
  const [open, setOpen] = useState<FilterName | null>(null);
  const close = (): void => setOpen(null);

  const stepChoices = steps.map(
    ({ id, name, masterId, archived }): Choice<string> => ({
      value: id,
      label: name,
      detail: [masterNameOf(masterId), archived && 'No longer in the master']
        .filter(Boolean)
        .join(' · '),
    }),
  );
  const userChoices = Object.values(people)
    .sort(
      (a, b) =>
        Number(b.active) - Number(a.active) ||
        a.displayName.localeCompare(b.displayName),
    )
    .map(({ id }): Choice<string> => ({ value: id, label: nameOf(id) }));
  const labelIn = (
    choices: Choice<string>[],
    id?: string,
  ): string | undefined =>
    id && (choices.find(({ value }) => value === id)?.label ?? 'Unknown');

  const chips: [FilterName, string | undefined][] = [
    ['Step', labelIn(stepChoices, filter.stepId)],
    ['User', labelIn(userChoices, filter.takenBy)],
    ['Date', describeRange(filter)],
  ];
  const nameIn = (entries: NamedChoice[], id?: string): string | undefined =>
    id && (entries.find(entry => entry.id === id)?.name ?? 'Unknown');
  if (sites.length > 0 || filter.siteId)
    chips.unshift(['Site', nameIn(sites, filter.siteId)]);
  if ((customers.length > 0 && !isCustomersViewer) || filter.customerId)
    chips.unshift(['Customer', nameIn(customers, filter.customerId)]);
  return (
    <>
      <ChipRow label="Filters">
        {chips.map(([name, value]) => (
          <Chip
            key={name}
            label={value ?? name}
            accessibilityLabel={value && `${name}: ${value}`}
            selected={!!value}
            trailingIcon="chevron-down"
            onPress={() => setOpen(name)}
          />
        ))}
        <FlaggedChip flagged={filter.flagged} onChange={onChange} />
        {(!!filter.flagged || chips.some(([, value]) => value)) && (
          <Chip
            icon="close"
            label="Clear"
            accessibilityLabel="Clear filters"
            onPress={() => onChange(NO_FILTER)}
          />
        )}
      </ChipRow>
      <CustomerSheet
        visible={open === 'Customer'}
        withArchived
        noneLabel="Any customer"
        value={filter.customerId ?? null}
        onChoose={id => onChange({ customerId: id ?? undefined })}
        onClose={close}
      />
      <SiteSheet
        visible={open === 'Site'}
        withArchived
        noneLabel="Any site"
        value={filter.siteId ?? null}
        onChoose={id => onChange({ siteId: id ?? undefined })}
        onClose={close}
      />
      <ChoiceSheet
        visible={open === 'Step'}
        title="Step"
        choices={[{ value: undefined, label: 'Any step' }, ...stepChoices]}
        value={filter.stepId}
        onChoose={stepId => onChange({ stepId })}
        onClose={close}
      />
      <ChoiceSheet
        visible={open === 'User'}
        title="Taken by"
        choices={[{ value: undefined, label: 'Anyone' }, ...userChoices]}
        value={filter.takenBy}
        onChoose={takenBy => onChange({ takenBy })}
        onClose={close}
      />
      {open === 'Date' && (
        <DateSheet
          range={filter}
          siteId={filter.siteId}
          onChoose={onChange}
          onClose={close}
        />
      )}
    </>
  );
}
