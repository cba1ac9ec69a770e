import { type ReactElement, useState } from 'react';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import type { LocalShipment } from '@app/data';

import { type Action, HeaderAction } from './HeaderAction';

/** False where this person may not do it now. */
type Offer = (Action & { detail?: string }) | false;

/** The header's "More" button, and the sheet with a shipment's further actions. */
export function MoreActions({
  shipment,
}: {
  shipment: LocalShipment;
}): ReactElement {
  const [open, setOpen] = useState(false);

  const offers: Offer[] = [];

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
