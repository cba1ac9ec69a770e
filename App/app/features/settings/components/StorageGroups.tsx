import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeSize, i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useOutage, useServerData } from '@app/data';

function describeGrowth(bytes: number): string {
  if (bytes === 0) return i18n.t('No change');
  return (bytes > 0 ? '+' : '−') + describeSize(Math.abs(bytes));
}

/** What the organisation's files take up, and how fast that grows. */
export function StorageGroups(): ReactElement {
  const navigation = useNavigation();
  const { data: storage, ...fetching } = useServerData('getStorage', {});
  const outage = useOutage();
  if (!storage)
    return (
      <Group label={i18n.t('Storage')}>
        <FetchState {...fetching} outage={outage} />
      </Group>
    );

  const { photoBytes, reportBytes, unmeasuredCount, refusedCount } = storage;
  return (
    <>
      {refusedCount > 0 && (
        <Banner
          inset
          tone="wrong"
          message={i18n.t(
            'The file store refuses to delete the files of {count, plural, one {# erased shipment} other {# erased shipments}}. They are not counted below.',
            { count: refusedCount },
          )}
          action={{
            label: i18n.t('Show'),
            onPress: () => navigation.navigate('DeletedShipments'),
          }}
        />
      )}
      <Group
        label={i18n.t('Storage')}
        footer={
          unmeasuredCount > 0
            ? i18n.t(
                '{count, plural, one {# older photo is still being measured, and is not in these sizes yet.} other {# older photos are still being measured, and are not in these sizes yet.}}',
                { count: unmeasuredCount },
              )
            : undefined
        }
      >
        <Row
          label={i18n.t('Storage used')}
          value={describeSize(photoBytes + reportBytes)}
        />
        <Row
          label={i18n.t('Photos')}
          detail={i18n.t(
            '{count, plural, one {# photo, with its smaller copies} other {# photos, with their smaller copies}}',
            { count: storage.photoCount },
          )}
          value={describeSize(photoBytes)}
        />
        <Row label={i18n.t('Reports')} value={describeSize(reportBytes)} />
      </Group>
      <Group
        label={i18n.t('Growth')}
        footer={i18n.t('What was added, less what was deleted or erased.')}
      >
        <Row
          label={i18n.t('Last 30 days')}
          value={describeGrowth(storage.growth.last30Days)}
        />
        <Row
          label={i18n.t('Last 12 months')}
          value={describeGrowth(storage.growth.last365Days)}
        />
      </Group>
    </>
  );
}
