import type { ReactElement } from 'react';

import { formatDay, i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Calendar } from '@app/components/Calendar';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useSiteClock } from '@app/data';

export const aboutLastDay = (): string =>
  i18n.t(
    'After their last day they cannot work, and their photos keep their name.',
  );

interface LastDayRowProps {
  lastDay: string | null | undefined;
  onPress: () => void;
}

/** It may stand in a sheet, so `LastDaySheet` is apart. */
export function LastDayRow({
  lastDay,
  onPress,
}: LastDayRowProps): ReactElement {
  return (
    <Row
      label={i18n.t('Last day')}
      value={lastDay ? formatDay(lastDay, 'weekday') : i18n.t('None')}
      onPress={onPress}
    />
  );
}

interface LastDaySheetProps {
  person: { lastDay?: string | null; homeSiteId?: string | null };
  /** For people who are being added, whose last day cannot be over. */
  fromToday?: boolean;
  onChoose: (lastDay: string | null) => void;
  onClose: () => void;
}

export function LastDaySheet({
  person,
  fromToday,
  onChoose,
  onClose,
}: LastDaySheetProps): ReactElement {
  const today = useSiteClock(person.homeSiteId).today();
  const day = person.lastDay ?? undefined;

  function choose(chosen: string | null): void {
    onClose();
    if (chosen !== day) onChoose(chosen);
  }

  return (
    <Sheet
      visible
      title={i18n.t('Last day')}
      onClose={onClose}
      footer={
        !!day && (
          <Button
            large
            kind="secondary"
            label={i18n.t('No last day')}
            onPress={() => choose(null)}
          />
        )
      }
    >
      <Group>
        <Calendar
          range={{ from: day, to: day }}
          today={today}
          earliest={fromToday ? today : undefined}
          onPick={choose}
        />
      </Group>
    </Sheet>
  );
}
