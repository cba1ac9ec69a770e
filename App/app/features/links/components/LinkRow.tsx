import type { ReactElement } from 'react';

import { countOf, isLinkLive, type Link } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Row } from '@app/components/Row';
import { useFormatTime, usePersonName } from '@app/data';

/** Whom a link is for, who made it, and what has become of it. */
export function LinkRow({ link }: { link: Link }): ReactElement {
  const { createdBy, createdAt, expiresAt, revokedAt, lastViewedAt } = link;
  const formatTime = useFormatTime();
  const nameOf = usePersonName();
  const lines = [
    `${nameOf(createdBy)} · ${formatTime(createdAt)}`,
    lastViewedAt && `Last opened ${formatTime(lastViewedAt)}`,
    revokedAt
      ? `Revoked ${formatTime(revokedAt)}`
      : `${isLinkLive(link) ? 'Expires' : 'Expired'} ${formatTime(expiresAt)}`,
  ];
  return (
    <Row
      label={link.email ?? 'Copied link'}
      detail={lines.filter(Boolean).join('\n')}
      badge={
        link.viewCount > 0 ? (
          <Badge
            tone="done"
            icon="eye-outline"
            label={countOf(link.viewCount, 'view')}
          />
        ) : (
          <Badge label="Not opened" />
        )
      }
    />
  );
}
