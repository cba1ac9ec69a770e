import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { type LocalShipment, useHasRole } from '@app/data';
import { useEvidenceExport } from '@app/features/history/hooks/useEvidenceExport';

import { type Action, HeaderAction } from './HeaderAction';

/** False where this person may not do it now. */
type Offer = (Action & { detail?: string }) | false;

/** The header's "More" button, and the sheet with a shipment's further actions. */
export function MoreActions({
  shipment,
}: {
  shipment: LocalShipment;
}): ReactElement {
  const navigation = useNavigation();
  const mayShare = useHasRole('operator');
  const exportEvidence = useEvidenceExport(shipment.id);
  const [open, setOpen] = useState(false);

  const offers: Offer[] = [
    mayShare && {
      icon: 'link-variant',
      label: 'Send a link',
      detail: 'For someone with no account',
      onPress: () =>
        navigation.navigate('ShipmentLinks', { shipmentId: shipment.id }),
    },
  ];

  return (
    <>
      <HeaderAction
        icon="dots-horizontal"
        label="More"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={shipment.reference}
        onClose={() => setOpen(false)}
      >
        <Group>
          {offers.map(
            offer =>
              offer && (
                <Row
                  key={offer.label}
                  {...offer}
                  onPress={() => {
                    setOpen(false);
                    offer.onPress();
                  }}
                />
              ),
          )}
        </Group>
      </Sheet>
    </>
  );
}
