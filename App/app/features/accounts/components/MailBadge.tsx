import type { ReactElement } from 'react';

import { i18n, lookUp, type MailOutcome, spellOut } from '@stowshot/data';

import { Badge, type BadgeProps } from '@app/components/Badge';

const BADGES = {
  waiting: (): BadgeProps => ({
    label: i18n.t({ id: 'Waiting [a mail]', message: 'Waiting' }),
    tone: 'waiting',
    icon: 'clock-outline',
  }),
  sent: (): BadgeProps => ({
    label: i18n.t({ id: 'Sent [a mail]', message: 'Sent' }),
    icon: 'check',
  }),
  failed: (): BadgeProps => ({
    label: i18n.t({ id: 'Failed [a mail]', message: 'Failed' }),
    tone: 'wrong',
    icon: 'alert-circle',
  }),
};

export function MailBadge({
  status,
}: {
  status: MailOutcome['mailStatus'];
}): ReactElement | null {
  if (!status) return null;
  const badge = lookUp(BADGES, status)?.() ?? { label: spellOut(status) };
  return <Badge {...badge} />;
}
