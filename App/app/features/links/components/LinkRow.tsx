import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  i18n,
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
  if (templateName) return i18n.t('Report: {templateName}', { templateName });
  return awaitsTemplate
    ? i18n.t('Report: the next template used')
    : i18n.t('No report');
}

function describeEnd(link: Link, time: string): string {
  if (link.revokedAt)
    return i18n.t(
      { id: 'Revoked {time} [a link]', message: 'Revoked {time}' },
      { time },
    );
  return isLinkLive(link)
    ? i18n.t(
        { id: 'Expires {time} [a link]', message: 'Expires {time}' },
        { time },
      )
    : i18n.t(
        { id: 'Expired {time} [a link]', message: 'Expired {time}' },
        { time },
      );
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
  const maker = link.automatic ? i18n.t('Mail on Submit') : nameOf(createdBy);
  const lines = [
    `${maker} · ${formatTime(createdAt)}`,
    describeReport(link),
    lastViewedAt &&
      i18n.t(
        { id: 'Last opened {time} [a link]', message: 'Last opened {time}' },
        { time: formatTime(lastViewedAt) },
      ),
    describeEnd(link, formatTime(revokedAt ?? expiresAt)),
    isPaused && i18n.t('Paused until the shipment is submitted again'),
    explainMail(link),
  ];
  return (
    <Row
      label={link.email ?? i18n.t('Copied link')}
      detail={lines.filter(Boolean).join('\n')}
      badge={
        <View style={styles.badges}>
          {link.automatic && (
            <Badge
              label={i18n.t({ id: 'Automatic [a link]', message: 'Automatic' })}
            />
          )}
          <MailBadge status={link.mailStatus} />
          {link.viewCount > 0 ? (
            <Badge
              tone="done"
              icon="eye-outline"
              label={i18n.t(
                {
                  id: '{count, plural, one {# view} other {# views}} [times that a link was opened]',
                  message: '{count, plural, one {# view} other {# views}}',
                },
                { count: link.viewCount },
              )}
            />
          ) : (
            !isMailUnsent(link) && (
              <Badge
                label={i18n.t({
                  id: 'Not opened [a link]',
                  message: 'Not opened',
                })}
              />
            )
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
