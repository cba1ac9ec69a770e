import { type ReactElement, useState } from 'react';

import { i18n, zoneLabel } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

import { timeNowIn } from '../timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

interface TimeZoneGroupProps {
  value: string;
  /** What the zone is used for. */
  footer: string;
  error: string | undefined;
  onChange: (name: string) => void;
}

export function TimeZoneGroup({
  value,
  footer,
  error,
  onChange,
}: TimeZoneGroupProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Group footer={footer}>
        <Row
          label={i18n.t('Time zone')}
          detail={i18n.t('Now {time}', { time: timeNowIn(value) })}
          value={zoneLabel(value)}
          onPress={() => setChoosing(true)}
        />
      </Group>
      {!!error && <Banner inset tone="wrong" message={error} />}
      {choosing && (
        <TimeZoneSheet
          value={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
