import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n, type Shipment } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Sheet } from '@app/components/Sheet';
import { useOrganisation } from '@app/data';

import { Generating } from './Generating';

const ICON = 'file-document-outline';

/** What a customer's viewer sees in place of an empty list. They can have one shipment's report printed. */
export function NoCustomerReports({
  shipment,
}: {
  shipment: Shipment | undefined;
}): ReactElement | null {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const [preparing, setPreparing] = useState(false);
  const close = (): void => setPreparing(false);

  if (!organisation) return null;
  if (!organisation.customerTemplateId)
    return (
      <EmptyState
        icon={ICON}
        title={i18n.t('No reports')}
        message={i18n.t(
          '{organisation} has not set up a report for customers. Each shipment has its photos, and an export of its evidence.',
          { organisation: organisation.name },
        )}
      />
    );
  if (!shipment)
    return (
      <EmptyState
        icon={ICON}
        title={i18n.t('No reports yet')}
        message={i18n.t(
          'Open a shipment and choose Report. Its report is then listed here.',
        )}
      />
    );
  return (
    <>
      <EmptyState
        icon={ICON}
        title={i18n.t('No report yet')}
        message={i18n.t('It is a PDF of this shipment as it stands now.')}
        action={{
          label: i18n.t('Prepare the report'),
          onPress: () => setPreparing(true),
        }}
      />
      <Sheet
        visible={preparing}
        title={i18n.t({ id: 'Report [noun]', message: 'Report' })}
        onClose={close}
      >
        <Generating
          order={{ customersShipmentId: shipment.id }}
          detail={shipment.reference}
          onReady={({ id }) => {
            close();
            navigation.navigate('ReportPreview', { reportId: id });
          }}
        />
      </Sheet>
    </>
  );
}
