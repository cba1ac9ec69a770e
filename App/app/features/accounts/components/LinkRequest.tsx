import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { endpoints, i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';

import { serverUrlSchema } from '../addresses';
import { useAccountForm } from '../hooks/useAccountForm';
import { useServerChoice } from '../hooks/useServerChoice';
import { useWayHome } from '../hooks/useWayHome';
import { emailInput } from '../inputs';
import { AccountForm } from './AccountForm';
import { AccountFrame } from './AccountFrame';
import { ServerField } from './ServerField';

interface LinkRequestProps {
  call: 'signUp' | 'requestReset';
  title: string;
  lead: string;
  email: string | undefined;
  /** No reply tells whether an address has an account, so these words must hold either way. */
  describeSent: (email: string) => string;
}

/** Asks for an address, has a link mailed to it, and then says what to do next. */
export function LinkRequest({
  call,
  email = '',
  describeSent,
  ...words
}: LinkRequestProps): ReactElement {
  const backend = useBackend();
  const navigation = useNavigation();
  const server = useServerChoice();
  const wayHome = useWayHome();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useAccountForm({
    schema: endpoints[call].input.extend({ serverUrl: serverUrlSchema }),
    defaultValues: { serverUrl: server.serverUrl, email },
    async send({ serverUrl, ...input }) {
      server.choose(serverUrl);
      await backend.call(call, input);
      setSentTo(input.email);
    },
  });

  if (sentTo === null)
    return (
      <AccountFrame {...words} links={[wayHome]}>
        <AccountForm form={form} submitLabel={i18n.t('Send link')}>
          <ServerField {...form.field('serverUrl')} />
          <FormField {...emailInput()} {...form.field('email')} />
        </AccountForm>
      </AccountFrame>
    );

  return (
    <AccountFrame
      title={i18n.t('Check your e-mail')}
      links={[
        { label: i18n.t('Try again'), onPress: () => setSentTo(null) },
        wayHome,
      ]}
    >
      <Banner icon="email-outline" message={describeSent(sentTo)} />
      <Text variant="callout" color="muted">
        {i18n.t(
          'Nothing after a few minutes? Look in your spam folder, or check the address and try again.',
        )}
      </Text>
      {!server.fixed && (
        <Button
          large
          label={i18n.t('Paste the link')}
          onPress={() => navigation.navigate('PasteLink')}
        />
      )}
    </AccountFrame>
  );
}
