import type { ReactElement } from 'react';

import { i18n, lookUp, statusLabel } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import type { LocalShipment } from '@app/data';

const LOOKS = {
  draft: { tone: 'accent', icon: 'circle-half-full' },
  submitted: { tone: 'done', icon: 'check' },
  closed: { tone: 'muted', icon: 'lock-outline' },
} as const;

export function StatusBadge({
  shipment: { status, waiting },
  plain,
}: {
  shipment: LocalShipment;
  plain?: boolean;
}): ReactElement {
  // Nothing looks submitted until the server holds every photo.
  if (waiting?.submit)
    return (
      <Badge
        plain={plain}
        label={i18n.t({
          id: 'Submit waiting [submitted here, and not yet sent]',
          message: 'Submit waiting',
        })}
        tone="waiting"
        icon="clock-outline"
      />
    );
  return (
    <Badge
      plain={plain}
      label={statusLabel(status)}
      {...lookUp(LOOKS, status)}
    />
  );
}
