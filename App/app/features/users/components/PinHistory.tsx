import { type ReactElement, useState } from 'react';

import {
  i18n,
  lookUp,
  type PinEvent,
  type PinEventKind,
  spellOut,
  type User,
} from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useFormatTime, useServerData } from '@app/data';

const ROWS_AT_FIRST = 4;

const WORDING: Record<
  PinEventKind,
  (names: { admin: string; device: string }) => string
> = {
  issued: ({ admin }) =>
    admin
      ? i18n.t('First PIN given by {admin}', { admin })
      : i18n.t('First PIN given'),
  reset: ({ admin }) => i18n.t('PIN reset by {admin}', { admin }),
  printed: ({ admin }) => i18n.t('First PIN printed by {admin}', { admin }),
  chosen: ({ device }) =>
    device
      ? i18n.t('PIN chosen on {device}', { device })
      : i18n.t('PIN chosen'),
  changed: ({ device }) => i18n.t('PIN changed on {device}', { device }),
  removed: ({ admin }) => i18n.t('PIN removed by {admin}', { admin }),
};

function describe({ kind, byName, deviceName }: PinEvent): string {
  const names = { admin: byName ?? '', device: deviceName ?? '' };
  return lookUp(WORDING, kind)?.(names) ?? spellOut(kind);
}

/** Who could have known this person's PIN. For someone who never had one, it shows nothing. */
export function PinHistory({ member }: { member: User }): ReactElement | null {
  const formatTime = useFormatTime();
  const { data, problem } = useServerData('listPinEvents', { id: member.id });
  const [showsAll, setShowsAll] = useState(false);
  const events = data?.items ?? [];
  const shown = showsAll ? events : events.slice(0, ROWS_AT_FIRST);
  if (events.length === 0 && member.pinState === 'none') return null;

  return (
    <Group
      label={i18n.t('PIN history')}
      footer={i18n.t(
        'Whoever had a first PIN could have chosen the PIN that followed it.',
      )}
    >
      {!data && <Row disabled label={problem?.detail ?? i18n.t('Loading…')} />}
      {shown.map((event, index) => (
        <Row
          key={index}
          label={describe(event)}
          detail={formatTime(event.at)}
        />
      ))}
      {shown.length < events.length && (
        <Row
          kind="action"
          label={i18n.t('Show more')}
          value={i18n.number(events.length - shown.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}
