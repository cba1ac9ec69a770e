import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Calendar } from '@app/components/Calendar';
import { Chip, ChipGroup } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/Sheet';
import { space } from '@app/theme';
import {
  type DayRange,
  describeRange,
  type NamedRange,
  presetRanges,
} from '@app/utils/days';

import { useCalendar } from '../../hooks/useCalendar';

interface DateSheetProps {
  range: DayRange;
  siteId: string | undefined;
  onChoose: (range: DayRange) => void;
  onClose: () => void;
}

export function DateSheet({
  range,
  siteId,
  onChoose,
  onClose,
}: DateSheetProps): ReactElement {
  const { today } = useCalendar(siteId);
  const [draft, setDraft] = useState(range);
  const [firstPick, setFirstPick] = useState<string | null>(null);
  const presets: NamedRange[] = [
    { label: i18n.t('Any date') },
    ...presetRanges(today),
  ];

  const pick = (day: string): void => {
    const [from, to] = [firstPick ?? day, day].sort();
    setDraft({ from, to });
    setFirstPick(firstPick ? null : day);
  };
  const choose = ({ from, to }: DayRange): void => {
    onClose();
    onChoose({ from, to });
  };

  const described = describeRange(draft);
  return (
    <Sheet
      visible
      title={i18n.t('Date')}
      onClose={onClose}
      footer={
        <Button
          large
          label={
            described
              ? i18n.t('Show {dates}', { dates: described })
              : i18n.t('Show all dates')
          }
          onPress={() => choose(draft)}
        />
      }
    >
      <ChipGroup
        role="radiogroup"
        label={i18n.t({ id: 'Presets [ranges of days]', message: 'Presets' })}
        style={styles.presets}
      >
        {presets.map(({ label, ...preset }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={preset.from === draft.from && preset.to === draft.to}
            onPress={() => choose(preset)}
          />
        ))}
      </ChipGroup>
      <Group
        footer={
          firstPick
            ? i18n.t('Choose a second day to make a range.')
            : i18n.t('Choose one day, or the first of a range.')
        }
        style={styles.calendar}
      >
        <Calendar range={draft} today={today} latest={today} onPick={pick} />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { marginHorizontal: space.lg },
  calendar: { marginTop: space.md, marginBottom: space.sm },
});
