import type { ReactElement } from 'react';

import type { Action } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet, type SheetProps } from '@app/components/Sheet';

/** False where this person may not do it now. */
export type Offer =
  (Action & { detail?: string; kind?: 'destructive' }) | false;

/** A menu of actions. Choosing one closes it. */
export function ActionSheet({
  offers,
  ...sheet
}: Omit<SheetProps, 'children'> & { offers: Offer[] }): ReactElement {
  return (
    <Sheet {...sheet}>
      <Group>
        {offers.map(
          offer =>
            offer && (
              <Row
                key={offer.label}
                {...offer}
                kind={offer.kind ?? 'action'}
                onPress={() => {
                  sheet.onClose();
                  offer.onPress();
                }}
              />
            ),
        )}
      </Group>
    </Sheet>
  );
}
