import { type ReactElement, useEffect, useState } from 'react';

import { type DeviceCode, i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { InlineMessage } from '@app/components/InlineMessage';
import { notify, notifyOfError } from '@app/components/Notice';
import { Text } from '@app/components/Text';
import { useBackend, useFormatTime, useNow, useOnline } from '@app/data';
import { useRequestId } from '@app/features/users/hooks/useRequestId';
import { useCopy } from '@app/hooks/useCopy';

import { useDevices } from '../hooks/useDevices';
import { QrCode } from './QrCode';

const PAUSE_MS = 2000;

interface EnrolmentProps {
  code: DeviceCode;
  onRenewed: (code: DeviceCode) => void;
  onDone: () => void;
}

/** A device's one-time code, for as long as it can be scanned, and then what became of it. */
export function Enrolment({
  code: { device, url, expiresAt, qr },
  onRenewed,
  onDone,
}: EnrolmentProps): ReactElement {
  const { id, name, siteId } = device;
  const backend = useBackend();
  const online = useOnline();
  const copy = useCopy();
  const formatTime = useFormatTime();
  const now = useNow(true);
  const idOf = useRequestId();
  const [renewing, setRenewing] = useState(false);
  const listed = useDevices(PAUSE_MS).data?.items.find(each => each.id === id);
  // The list lacks a device whose code has ended, but also one whose code is newer than the list.
  const [listedUrl, setListedUrl] = useState<string>();
  if (listed && listedUrl !== url) setListedUrl(url);
  const hasEnded =
    Date.parse(now()) >= Date.parse(expiresAt) ||
    (listedUrl === url && listed?.status !== 'waiting');

  const isEnrolled = listed?.status === 'enrolled';
  useEffect(() => {
    if (isEnrolled) notify(i18n.t('The code was scanned'));
  }, [isEnrolled]);

  async function renew(): Promise<void> {
    setRenewing(true);
    // A colleague may have withdrawn the code, and then its device's id is spent.
    await backend
      .call('createDevice', { id: idOf({ url }), name, siteId })
      .then(onRenewed, notifyOfError);
    setRenewing(false);
  }

  if (isEnrolled)
    return (
      <EmptyState
        icon="check"
        tone="done"
        title={i18n.t('“{name}” is now a shared device', { name })}
        message={i18n.t(
          'It opens on “Who is working?”, for everyone who has a PIN.',
        )}
        action={{ label: i18n.t('Done'), onPress: onDone }}
      />
    );
  if (hasEnded)
    return (
      <EmptyState
        icon="clock-alert-outline"
        tone="waiting"
        title={i18n.t('This code no longer works')}
        message={i18n.t('Make a new one when the device is at hand.')}
      >
        <Button
          icon="refresh"
          label={i18n.t('New code')}
          disabled={!online}
          busy={renewing}
          onPress={() => void renew()}
        />
      </EmptyState>
    );
  return (
    <>
      <Group form>
        <Text variant="callout">
          {i18n.t(
            'On the device, open Stowshot and choose “Set up a shared device” on the sign-in screen. Then scan this code.',
          )}
        </Text>
        <QrCode {...qr} />
        <InlineMessage
          tone="waiting"
          icon="clock-outline"
          message={i18n.t(
            'Waiting to be scanned. It works once, until {time}.',
            { time: formatTime(expiresAt, 'clock') },
          )}
        />
      </Group>
      <Group
        form
        label={i18n.t('Or open this link on the device')}
        footer={i18n.t(
          'The device that uses the code or the link can read your organisation’s shipments, so show them to nobody else.',
        )}
      >
        <Text selectable mono variant="caption" color="muted">
          {url}
        </Text>
        <Button
          kind="secondary"
          icon="content-copy"
          label={i18n.t('Copy link')}
          onPress={() => copy({ text: url, notice: i18n.t('Link copied') })}
        />
      </Group>
    </>
  );
}
