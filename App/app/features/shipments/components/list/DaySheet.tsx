import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Calendar } from '@app/components/Calendar';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/Sheet';
import { useSiteClocks, useSites, useToday } from '@app/data';

interface DaySheetProps {
  day: string | undefined;
  onChoose: (day: string | undefined) => void;
  onClose: () => void;
}

/** Asks for the day on which shipments were submitted, each by its own site's calendar. */
export function DaySheet({
  day,
  onChoose,
  onClose,
}: DaySheetProps): ReactElement {
  const today = useToday();
  const clockAt = useSiteClocks();
  // It may be tomorrow already at a site further east.
  const latestDay = useSites()
    .map(({ id }) => clockAt(id).today())
    .reduce((a, b) => (a > b ? a : b), clockAt(null).today());

  function choose(chosen: string | undefined): void {
    onClose();
    onChoose(chosen);
  }

  return (
    <Sheet
      visible
      title={i18n.t('Day submitted')}
      onClose={onClose}
      footer={
        <Button
          large
          kind="secondary"
          label={i18n.t('Show any day')}
          onPress={() => choose(undefined)}
        />
      }
    >
      <Group>
        <Calendar
          range={{ from: day, to: day }}
          today={today}
          latest={latestDay}
          onPick={choose}
        />
      </Group>
    </Sheet>
  );
}
