import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notifyOfError } from '@app/components/Notice';
import { MoreRow, Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import {
  useBackend,
  useCustomers,
  useHasRole,
  useOnline,
  useServerList,
} from '@app/data';
import { MailBadge } from '@app/features/accounts/components/MailBadge';
import { explainMail } from '@app/features/accounts/mail';

/** The change feed does not tell of mails. */
const LOOK_EVERY_MS = 60_000;

/** Tells an admin while a Mail on Submit has not gone out, since nobody watches those mails go. */
export function UnsentMailBanner({
  style,
}: Pick<ComponentProps<typeof Banner>, 'style'>): ReactElement | null {
  const navigation = useNavigation();
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();
  const isAdmin = useHasRole('admin');
  const watching = useCustomers().some(each => each.mailOnSubmit) && isAdmin;
  const links = useServerList('listUnsentLinks', watching ? {} : null);
  const { items, refresh } = links;
  const [open, setOpen] = useState(false);
  if (open && items.length === 0) setOpen(false);
  useEffect(() => {
    if (!watching || open) return;
    const timer = setInterval(() => void refresh(), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [watching, open, refresh]);
  if (items.length === 0) return null;

  const failed = items.filter(({ mailStatus }) => mailStatus === 'failed');
  async function giveUp(): Promise<void> {
    setOpen(false);
    const confirmed = await confirm({
      title: i18n.t('Revoke the failed links?'),
      message: i18n.t(
        'These contacts will not be mailed these shipments. To send a mail after all, open its row instead.',
      ),
      confirmLabel: i18n.t('Revoke'),
      destructive: true,
    });
    if (!confirmed) return;
    for (const { id } of failed) await backend.call('revokeLink', { id });
  }

  return (
    <>
      <Banner
        tone={failed.length > 0 ? 'wrong' : 'waiting'}
        icon="email-outline"
        message={
          items.length === 1
            ? i18n.t('A mail to a customer has not gone out.')
            : i18n.t('Mails to customers have not gone out.')
        }
        action={{ label: i18n.t('Show'), onPress: () => setOpen(true) }}
        style={style}
      />
      <Sheet
        visible={open}
        title={i18n.t('Unsent mails')}
        onClose={() => setOpen(false)}
      >
        <Group
          footer={i18n.t(
            'Open one to correct its address or send it again. For later shipments, correct the contact under Settings, Customers.',
          )}
        >
          {items.map(({ id, shipmentId, shipmentReference, ...mail }) => (
            <Row
              key={id}
              label={shipmentReference}
              detail={[mail.email, explainMail(mail)].join('\n')}
              badge={<MailBadge status={mail.mailStatus} />}
              onPress={() => {
                setOpen(false);
                navigation.navigate('ShipmentLinks', { shipmentId });
              }}
            />
          ))}
          {links.hasMore && (
            <MoreRow label={i18n.t('Show older mails')} list={links} />
          )}
        </Group>
        {failed.length > 0 && (
          <Group>
            <Row
              kind="destructive"
              label={i18n.t('Revoke the failed links')}
              disabled={!online}
              onPress={() => void giveUp().catch(notifyOfError)}
            />
          </Group>
        )}
      </Sheet>
    </>
  );
}
