import { lazy, type ReactElement, Suspense, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { FIELD_LABELS, formatDay, i18n } from '@stowshot/data';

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

const PICKERS = {
  site: FIELD_LABELS.siteId,
  customer: FIELD_LABELS.customerId,
  day: () => i18n.t('Day submitted'),
};
type Picker = keyof typeof PICKERS;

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
    ([...sites, ...customers].find(each => each.id === id)?.name ??
      i18n.t('Unknown'));
  const chip = (name: Picker, value: string | undefined): ReactElement => (
    <Chip
      label={value ?? PICKERS[name]()}
      accessibilityLabel={
        value && i18n.t('{label}: {value}', { label: PICKERS[name](), value })
      }
      selected={!!value}
      trailingIcon="chevron-down"
      onPress={() => setOpen(name)}
    />
  );

  return (
    <ChipGroup label={i18n.t('More filters')} style={style}>
      {bySite && chip('site', nameOf(siteId))}
      {!!siteId && (
        <Chip
          label={i18n.t('All sites')}
          onPress={() => onChange({ siteId: undefined })}
        />
      )}
      {byCustomer && chip('customer', nameOf(customerId))}
      {byDay && chip('day', submittedOn && formatDay(submittedOn))}
      <SiteSheet
        withArchived
        visible={open === 'site'}
        noneLabel={i18n.t('All sites')}
        value={siteId ?? null}
        onChoose={id => onChange({ siteId: id ?? undefined })}
        onClose={close}
      />
      <CustomerSheet
        withArchived
        visible={open === 'customer'}
        noneLabel={i18n.t('All customers')}
        value={customerId ?? null}
        onChoose={id => onChange({ customerId: id ?? undefined })}
        onClose={close}
      />
      {open === 'day' && (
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
