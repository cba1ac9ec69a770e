import {
  type DeliveryReason,
  i18n,
  LIMITS,
  lookUp,
  spellOut,
  WEBHOOK_TEST,
  type WebhookDelivery,
  type WebhookEvent,
  type Words,
} from '@stowshot/data';

const EVENT_NAMES: Record<WebhookEvent | typeof WEBHOOK_TEST, Words> = {
  'shipment.submitted': () => i18n.t('Shipment submitted'),
  'shipment.reopened': () => i18n.t('Shipment reopened'),
  'shipment.closed': () => i18n.t('Shipment closed'),
  'shipment.deleted': () => i18n.t('Shipment deleted or erased'),
  'shipment.exception': () => i18n.t('New exception'),
  'report.ready': () => i18n.t('Report ready'),
  [WEBHOOK_TEST]: () => i18n.t('Test delivery'),
};

export function eventName(type: WebhookDelivery['type']): string {
  return lookUp(EVENT_NAMES, type)?.() ?? type;
}

/** Its path is left out, since that often holds a token. */
export function hostOf(url: string): string {
  return url.split(/[/?#]/)[2] ?? url;
}

const answered = (status: string): string =>
  i18n.t('The receiver answered with status {status}.', { status });

const REASONS: Record<DeliveryReason, (status: string) => string> = {
  private_address: () =>
    i18n.t(
      'Not sent, because the address is on a private network. Whoever runs this server can allow it with the setting WEBHOOK_ALLOW.',
    ),
  unknown_host: () => i18n.t('The server could not look up this host name.'),
  bad_certificate: () =>
    i18n.t('Not sent, because the receiver’s certificate is not trusted.'),
  unreachable: () =>
    i18n.t('The connection failed before the receiver had answered.'),
  timeout: () =>
    i18n.t(
      'No answer came within {seconds, plural, one {# second} other {# seconds}}. The receiver may still have got it.',
      { seconds: LIMITS.webhookReplySeconds },
    ),
  redirected: status =>
    i18n.t(
      'The receiver answered with status {status}, a redirect, which is not followed. Enter the final address.',
      { status },
    ),
  refused: answered,
};

/** How the last try ended. Null before the first has. */
export function describeLastTry({
  reason,
  replyStatus,
}: WebhookDelivery): string | null {
  const status = String(replyStatus);
  if (reason) return lookUp(REASONS, reason)?.(status) ?? spellOut(reason);
  return replyStatus === null ? null : answered(status);
}
