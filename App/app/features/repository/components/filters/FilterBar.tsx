import { type ReactElement, useState } from 'react';

import {
  FIELD_LABELS,
  i18n,
  type NamedChoice,
  type Words,
} from '@stowshot/data';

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

const FILTER_NAMES = {
  customer: FIELD_LABELS.customerId,
  site: FIELD_LABELS.siteId,
  step: FIELD_LABELS.stepId,
  user: () => i18n.t('User'),
  date: () => i18n.t('Date'),
} satisfies Record<string, Words>;
type FilterName = keyof typeof FILTER_NAMES;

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
      detail: [
        masterNameOf(masterId),
        archived && i18n.t('No longer in the master'),
      ]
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
    id &&
    (choices.find(({ value }) => value === id)?.label ?? i18n.t('Unknown'));

  const chips: [FilterName, string | undefined][] = [
    ['step', labelIn(stepChoices, filter.stepId)],
    ['user', labelIn(userChoices, filter.takenBy)],
    ['date', describeRange(filter)],
  ];
  const nameIn = (entries: NamedChoice[], id?: string): string | undefined =>
    id && (entries.find(entry => entry.id === id)?.name ?? i18n.t('Unknown'));
  if (sites.length > 0 || filter.siteId)
    chips.unshift(['site', nameIn(sites, filter.siteId)]);
  if ((customers.length > 0 && !isCustomersViewer) || filter.customerId)
    chips.unshift(['customer', nameIn(customers, filter.customerId)]);
  return (
    <>
      <ChipRow label={i18n.t('Filters')}>
        {chips.map(([name, value]) => (
          <Chip
            key={name}
            label={value ?? FILTER_NAMES[name]()}
            accessibilityLabel={
              value &&
              i18n.t('{label}: {value}', { label: FILTER_NAMES[name](), value })
            }
            selected={!!value}
            trailingIcon="chevron-down"
            onPress={() => setOpen(name)}
          />
        ))}
        <FlaggedChip flagged={filter.flagged} onChange={onChange} />
        {(!!filter.flagged || chips.some(([, value]) => value)) && (
          <Chip
            icon="close"
            label={i18n.t('Clear')}
            accessibilityLabel={i18n.t('Clear filters')}
            onPress={() => onChange(NO_FILTER)}
          />
        )}
      </ChipRow>
      <CustomerSheet
        visible={open === 'customer'}
        withArchived
        noneLabel={i18n.t('Any customer')}
        value={filter.customerId ?? null}
        onChoose={id => onChange({ customerId: id ?? undefined })}
        onClose={close}
      />
      <SiteSheet
        visible={open === 'site'}
        withArchived
        noneLabel={i18n.t('Any site')}
        value={filter.siteId ?? null}
        onChoose={id => onChange({ siteId: id ?? undefined })}
        onClose={close}
      />
      <ChoiceSheet
        visible={open === 'step'}
        title={i18n.t({ id: 'Step [of a job]', message: 'Step' })}
        choices={[
          { value: undefined, label: i18n.t('Any step') },
          ...stepChoices,
        ]}
        value={filter.stepId}
        onChoose={stepId => onChange({ stepId })}
        onClose={close}
      />
      <ChoiceSheet
        visible={open === 'user'}
        title={i18n.t({ id: 'Taken by [a name follows]', message: 'Taken by' })}
        choices={[
          { value: undefined, label: i18n.t('Anyone') },
          ...userChoices,
        ]}
        value={filter.takenBy}
        onChoose={takenBy => onChange({ takenBy })}
        onClose={close}
      />
      {open === 'date' && (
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
