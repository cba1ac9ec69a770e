import type { ReactElement } from 'react';
import * as z from 'zod';

import { i18n } from '@stowshot/data';

import { FormField } from '@app/components/TextField';
import type { ScreenProps } from '@app/navigation/routes';

import { mailedLinkSchema } from '../addresses';
import { AccountForm } from '../components/AccountForm';
import { AccountFrame } from '../components/AccountFrame';
import { useAccountForm } from '../hooks/useAccountForm';
import { useServerChoice } from '../hooks/useServerChoice';
import { useWayHome } from '../hooks/useWayHome';
import { ADDRESS_INPUT } from '../inputs';

const schema = z.object({ link: mailedLinkSchema });

/** A mailed link opens in the browser. This is its way into the phone app. */
export function PasteLinkScreen({
  navigation,
}: ScreenProps<'PasteLink'>): ReactElement {
  const server = useServerChoice();
  const wayHome = useWayHome();
  const form = useAccountForm({
    schema,
    defaultValues: { link: '' },
    send({ link }) {
      server.choose(link.serverUrl);
      // Sign-in closes too: its form still names the server from before.
      navigation.reset({
        routes: [{ name: link.screen, params: { code: link.code } }],
      });
    },
  });

  return (
    <AccountFrame
      title={i18n.t('Use a link')}
      lead={i18n.t(
        'Copy the link from your invitation, sign-up or password reset e-mail, and paste it here.',
      )}
      links={[wayHome]}
    >
      <AccountForm form={form} submitLabel={i18n.t('Continue')}>
        <FormField
          {...ADDRESS_INPUT}
          {...form.field('link')}
          label={i18n.t({ id: 'Link [noun]', message: 'Link' })}
          autoFocus
        />
      </AccountForm>
    </AccountFrame>
  );
}
