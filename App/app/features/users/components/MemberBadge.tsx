import type { ReactElement } from 'react';

import { hasRole, i18n, type User } from '@stowshot/data';

import { Badge } from '@app/components/Badge';

interface MemberBadgeProps {
  member: User;
  isPast: boolean;
}

/** Where a member stands with the shared devices. */
export function MemberBadge({
  member,
  isPast,
}: MemberBadgeProps): ReactElement | null {
  const { active, email, pinState } = member;
  if (!active || !hasRole(member, 'operator')) return null;
  if (isPast)
    return <Badge label={i18n.t('Past last day')} icon="clock-outline" />;
  if (pinState === 'first')
    return <Badge label={i18n.t('First PIN')} tone="waiting" icon="dialpad" />;
  if (email)
    return pinState === 'chosen' ? (
      <Badge label={i18n.t('PIN')} icon="dialpad" />
    ) : null;
  return pinState === 'none' ? (
    <Badge label={i18n.t('No PIN')} tone="waiting" />
  ) : null;
}
