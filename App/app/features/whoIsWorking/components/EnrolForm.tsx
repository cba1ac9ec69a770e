import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { v4 as randomId } from 'uuid';
import * as z from 'zod';

import { type Enrolment, i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Text } from '@app/components/Text';
import { selectEveryonesWork, startSession, useUser } from '@app/data';
import { AccountForm } from '@app/features/accounts/components/AccountForm';
import { AccountFrame } from '@app/features/accounts/components/AccountFrame';
import { useAccountForm } from '@app/features/accounts/hooks/useAccountForm';
import { useServerChoice } from '@app/features/accounts/hooks/useServerChoice';
import { useWayHome } from '@app/features/accounts/hooks/useWayHome';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

interface EnrolFormProps extends Enrolment {
  onOtherCode: () => void;
}

/** Asks before the device is enrolled. Anyone can print a QR code, so nothing goes to its server until that has been seen. */
export function EnrolForm({
  serverUrl,
  code,
  onOtherCode,
}: EnrolFormProps): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const server = useServerChoice();
  const wayHome = useWayHome();
  const holdsWork = useStoreSelector(selectEveryonesWork).length > 0;
  const [attemptId] = useState(() => randomId());
  const form = useAccountForm({
    schema: z.object({}),
    defaultValues: {},
    async send() {
      server.choose(serverUrl);
      await dispatch(startSession('enrolDevice', { code, attemptId }));
    },
  });

  return (
    <AccountFrame
      title={i18n.t('Share this device?')}
      lead={i18n.t(
        'People will take turns on it, each with a PIN of their own.',
      )}
      links={[
        { label: i18n.t('Use another code'), onPress: onOtherCode },
        wayHome,
      ]}
    >
      <View>
        <Text variant="callout" strong>
          {i18n.t('Photos will be sent to this server')}
        </Text>
        <Text mono>{server.fixed ? server.serverUrl : serverUrl}</Text>
        <Text variant="caption" color="muted">
          {i18n.t('Go on only if the code came from your own admin.')}
        </Text>
      </View>
      {user && (
        <Banner
          tone="waiting"
          message={i18n.t('Going on signs {person} out.', {
            person: user.email,
          })}
        />
      )}
      {holdsWork && (
        <Banner
          tone="waiting"
          icon="cloud-upload-outline"
          title={i18n.t('Work is waiting on this device')}
          message={i18n.t(
            'It stays here, and is sent when its author enters their PIN. An admin can also send or save it.',
          )}
        />
      )}
      <AccountForm form={form} submitLabel={i18n.t('Share this device')} />
    </AccountFrame>
  );
}
