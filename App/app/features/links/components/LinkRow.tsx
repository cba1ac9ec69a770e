import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  countOf,
  isLinkLive,
  isLinkPaused,
  isMailUnsent,
  type Link,
} from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Row } from '@app/components/Row';
import { usePersonName, useShipmentClock } from '@app/data';
import { MailBadge } from '@app/features/accounts/components/MailBadge';
import { explainMail } from '@app/features/accounts/mail';
import { useStoreSelector } from '@app/redux';
import { space } from '@app/theme';

function describeReport({ templateName, awaitsTemplate }: Link): string {
  if (templateName) return `Report: ${templateName}`;
  return awaitsTemplate ? 'Report: the next template used' : 'No report';
}

/** Whom a link is for, who made it, and what has become of it. */
export function LinkRow({ link }: { link: Link }): ReactElement {
  const { createdBy, createdAt, expiresAt, revokedAt, lastViewedAt } = link;
  const formatTime = useShipmentClock(link.shipmentId).format;
  const nameOf = usePersonName();
  const isPaused = useStoreSelector(({ records }) => {
    const shipment = records.shipments[link.shipmentId];
    return !!shipment && isLinkLive(link) && isLinkPaused(link, shipment);
  });
  const maker = link.automatic ? 'Mail on Submit' : nameOf(createdBy);
  const lines = [
    `${maker} · ${formatTime(createdAt)}`,
    describeReport(link),
    lastViewedAt && `Last opened ${formatTime(lastViewedAt)}`,
    revokedAt
      ? `Revoked ${formatTime(revokedAt)}`
      : `${isLinkLive(link) ? 'Expires' : 'Expired'} ${formatTime(expiresAt)}`,
    isPaused && 'Paused until the shipment is submitted again',
    explainMail(link),
  ];
  return (
    <Row
      label={link.email ?? 'Copied link'}
      detail={lines.filter(Boolean).join('\n')}
      badge={
        <View style={styles.badges}>
          {link.automatic && <Badge label="Automatic" />}
          <MailBadge status={link.mailStatus} />
          {link.viewCount > 0 ? (
            <Badge
              tone="done"
              icon="eye-outline"
              label={countOf(link.viewCount, 'view')}
            />
          ) : (
            !isMailUnsent(link) && <Badge label="Not opened" />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
