import { type ReactElement, useState } from 'react';

import {
  formatInZone,
  i18n,
  instantOfClock,
  type Shipment,
} from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  useCustomers,
  useSiteClocks,
  useSites,
  useUsesDueTimes,
} from '@app/data';
import {
  CustomerRow,
  SiteRow,
} from '@app/features/directory/components/DirectoryRow';
import { hasChoice } from '@app/features/directory/hasChoice';

import { LINKS_STOP } from '../filingEffects';
import { DueSheet } from './DueSheet';

type Values = Partial<Pick<Shipment, 'customerId' | 'siteId' | 'dueAt'>>;

interface FilingFieldsProps {
  /** As the form opened. */
  seen: Values;
  values: Values;
  onChange: (field: keyof Values, value: string | null) => void;
}

/** Customer, Site and Due, each for a team that uses it. Any other sets its first due time from a shipment's More. */
export function FilingFields({
  seen,
  values: { customerId = null, siteId = null, dueAt = null },
  onChange,
}: FilingFieldsProps): ReactElement | null {
  const hasCustomers = hasChoice(useCustomers(), seen.customerId);
  const hasSites = hasChoice(useSites(), seen.siteId);
  const usesDue = useUsesDueTimes();
  const clockAt = useSiteClocks();
  const [choosingDue, setChoosingDue] = useState(false);
  if (!hasCustomers && !hasSites && !usesDue && !dueAt) return null;
  const clock = clockAt(siteId);
  const leavesCustomer = !!seen.customerId && customerId !== seen.customerId;

  function chooseSite(id: string | null): void {
    onChange('siteId', id);
    // Whoever has just entered 17:00 means 17:00 at the site, in whichever order they fill the two in.
    if (!dueAt || dueAt === seen.dueAt) return;
    const shown = formatInZone(dueAt, clock.timeZone, 'isoMoment');
    onChange('dueAt', instantOfClock(shown.slice(0, 16), clockAt(id).timeZone));
  }

  return (
    <>
      <Group footer={leavesCustomer ? LINKS_STOP() : undefined}>
        {hasCustomers && (
          <CustomerRow
            value={customerId}
            onChange={id => onChange('customerId', id)}
          />
        )}
        {hasSites && <SiteRow value={siteId} onChange={chooseSite} />}
        <Row
          label={i18n.t({ id: 'Due [when a job is due]', message: 'Due' })}
          value={dueAt ? clock.format(dueAt, 'weekdayMoment') : i18n.t('None')}
          onPress={() => setChoosingDue(true)}
        />
      </Group>
      {choosingDue && (
        <DueSheet
          dueAt={dueAt}
          clock={clock}
          onChoose={value => onChange('dueAt', value)}
          onClose={() => setChoosingDue(false)}
        />
      )}
    </>
  );
}
