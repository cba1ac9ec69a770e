import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  dayInZone,
  formatInZone,
  i18n,
  instantOfClock,
  zoneLabel,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Calendar } from '@app/components/Calendar';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/Sheet';
import { TextField } from '@app/components/TextField';
import type { SiteClock } from '@app/data';
import { space } from '@app/theme';

import { readTimeOfDay } from '../timeOfDay';

const END_OF_SHIFT = '17:00';

interface DueSheetProps {
  dueAt: string | null;
  /** Of the shipment's site. */
  clock: SiteClock;
  onChoose: (dueAt: string | null) => void;
  onClose: () => void;
}

/** Asks for a day and a time, as the site's own clock will show them. */
export function DueSheet({
  dueAt,
  clock: { timeZone, today },
  onChoose,
  onClose,
}: DueSheetProps): ReactElement {
  const timeOf = (instant: string): string =>
    formatInZone(instant, timeZone, 'clock');
  const [day, setDay] = useState(dueAt ? dayInZone(dueAt, timeZone) : today());
  const [typed, setTyped] = useState(dueAt ? timeOf(dueAt) : END_OF_SHIFT);
  const [refused, setRefused] = useState(false);

  const time = readTimeOfDay(typed);
  // A time that comes twice when the clocks go back must not move merely by being confirmed.
  const isAsBefore =
    dueAt && day === dayInZone(dueAt, timeZone) && time === timeOf(dueAt);
  const chosen = isAsBefore
    ? dueAt
    : time && instantOfClock(`${day}T${time}`, timeZone);

  function choose(value: string | null): void {
    onClose();
    if (value !== dueAt) onChoose(value);
  }
  const confirm = (): void => (chosen ? choose(chosen) : setRefused(true));

  return (
    <Sheet
      visible
      title={i18n.t({ id: 'Due [when a job is due]', message: 'Due' })}
      onClose={onClose}
      // The field stands in the footer, to stay above a phone's keyboard.
      footer={
        <>
          <TextField
            label={i18n.t({ id: 'Time [of day]', message: 'Time' })}
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={confirm}
            error={
              refused && !chosen
                ? i18n.t('Enter a time such as 14:30 or 1430')
                : null
            }
            warning={
              chosen && time && timeOf(chosen) !== time
                ? i18n.t(
                    'The clocks skip {time} on that day, so it will be due at {laterTime}.',
                    { time, laterTime: timeOf(chosen) },
                  )
                : null
            }
            hint={i18n.t('Time zone: {zone}', { zone: zoneLabel(timeZone) })}
          />
          <View style={styles.buttons}>
            {!!dueAt && (
              <Button
                kind="secondary"
                label={i18n.t('Remove')}
                accessibilityLabel={i18n.t('Remove the due time')}
                onPress={() => choose(null)}
              />
            )}
            <Button
              label={
                chosen
                  ? i18n.t(
                      {
                        id: 'Set {time} [as the due time]',
                        message: 'Set {time}',
                      },
                      {
                        time: formatInZone(
                          chosen,
                          timeZone,
                          'shortWeekdayMoment',
                        ),
                      },
                    )
                  : i18n.t({ id: 'Set [the due time]', message: 'Set' })
              }
              onPress={confirm}
              style={styles.confirm}
            />
          </View>
        </>
      }
    >
      <Group style={styles.calendar}>
        <Calendar
          range={{ from: day, to: day }}
          today={today()}
          onPick={setDay}
        />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { marginBottom: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  confirm: { flexGrow: 1 },
});
