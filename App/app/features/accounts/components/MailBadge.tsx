import type { ReactElement } from 'react';

import { lookUp, type MailOutcome, spellOut } from '@stowshot/data';

import { Badge } from '@app/components/Badge';

const BADGES = {
  waiting: { label: 'Waiting', tone: 'waiting', icon: 'clock-outline' },
  sent: { label: 'Sent', icon: 'check' },
  failed: { label: 'Failed', tone: 'wrong', icon: 'alert-circle' },
} as const;

export function MailBadge({
  status,
}: {
  status: MailOutcome['mailStatus'];
}): ReactElement | null {
  if (!status) return null;
  return <Badge {...(lookUp(BADGES, status) ?? { label: spellOut(status) })} />;
}
