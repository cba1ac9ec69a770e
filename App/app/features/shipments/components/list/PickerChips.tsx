import { lazy, type ReactElement, Suspense, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatDay } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { useCustomers, useIsCustomersViewer, useSites } from '@app/data';
import {
  CustomerSheet,
  SiteSheet,
} from '@app/features/directory/components/DirectorySheet';

import type { Filtering } from '../../hooks/useFiltering';

const DaySheet = lazy(async () => ({
  default: (await import('./DaySheet')).DaySheet,
}));

type Picker = 'Site' | 'Customer' | 'Day submitted';

/** The filters that open a sheet. Each is there only where it has something to offer. */
export function PickerChips({
  query: { siteId, customerId, submittedOn, status },
  onChange,
  style,
}: Filtering & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const sites = useSites();
  const customers = useCustomers();
  const isCustomers = useIsCustomersViewer();
  const [open, setOpen] = useState<Picker>();
  const close = (): void => setOpen(undefined);

  const bySite = !!siteId || sites.length > 0;
  const byCustomer = !!customerId || (customers.length > 0 && !isCustomers);
  const byDay = !!submittedOn || status === 'submitted' || status === 'closed';
  if (!bySite && !byCustomer && !byDay) return null;

  const nameOf = (id: string | undefined): string | undefined =>
    id &&
    ([...sites, ...customers].find(each => each.id === id)?.name ?? 'Unknown');
  const chip = (name: Picker, value: string | undefined): ReactElement => (
    <Chip
      label={value ?? name}
      accessibilityLabel={value && `${name}: ${value}`}
      selected={!!value}
      trailingIcon="chevron-down"
      onPress={() => setOpen(name)}
    />
  );

  return (
    <ChipGroup label="More filters" style={style}>
      {bySite && chip('Site', nameOf(siteId))}
      {!!siteId && (
        <Chip
          label="All sites"
          onPress={() => onChange({ siteId: undefined })}
        />
      )}
      {byCustomer && chip('Customer', nameOf(customerId))}
      {byDay && chip('Day submitted', submittedOn && formatDay(submittedOn))}
      <SiteSheet
        withArchived
        visible={open === 'Site'}
        noneLabel="All sites"
        value={siteId ?? null}
        onChoose={id => onChange({ siteId: id ?? undefined })}
        onClose={close}
      />
      <CustomerSheet
        withArchived
        visible={open === 'Customer'}
        noneLabel="All customers"
        value={customerId ?? null}
        onChoose={id => onChange({ customerId: id ?? undefined })}
        onClose={close}
      />
      {open === 'Day submitted' && (
        <Suspense>
          <DaySheet
            day={submittedOn}
            onChoose={day => onChange({ submittedOn: day })}
            onClose={close}
          />
        </Suspense>
      )}
    </ChipGroup>
  );
}
