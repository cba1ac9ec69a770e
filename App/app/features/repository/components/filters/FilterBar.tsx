import { type ReactElement, useState } from 'react';

import { Chip, ChipRow } from '@app/components/Chip';
import { type Choice, ChoiceSheet } from '@app/components/ChoiceSheet';
import {
  useAllSteps,
  useMasterName,
  usePeople,
  usePersonName,
} from '@app/data';
import { FlaggedChip } from '@app/features/photos/components/FlaggedChip';
import { describeRange } from '@app/utils/days';

import { NO_FILTER, type RepositoryFilter } from '../../repositoryFilter';
import { DateSheet } from './DateSheet';

type FilterName = 'Step' | 'User' | 'Date';

interface FilterBarProps {
  filter: RepositoryFilter;
  onChange: (change: RepositoryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const steps = useAllSteps();
  const masterNameOf = useMasterName();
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
        <DateSheet range={filter} onChoose={onChange} onClose={close} />
      )}
    </>
  );
}
