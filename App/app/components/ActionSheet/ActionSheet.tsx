import type { ReactElement } from 'react';

import type { Action } from '../Button';
import { Group } from '../Group';
import { Row } from '../Row';
import { Sheet, type SheetProps } from '../Sheet';

/** False where this person may not do it now. */
export type Offer =
  (Action & { detail?: string; kind?: 'action' | 'destructive' }) | false;

/** The actions for which a header has no room. Choosing one closes it. */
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
