import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { endpoints, i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { PasswordField } from '@app/components/PasswordField';
import { FormField } from '@app/components/TextField';
import { selectOthersWork, startSession } from '@app/data';
import { DeviceLanguageButton } from '@app/features/language/DeviceLanguageButton';
import { MissingLanguageBanner } from '@app/features/language/MissingLanguageBanner';
import { WaitingWorkBanners } from '@app/features/uploads/components/WaitingWorkBanners';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { space } from '@app/theme';

import { serverUrlSchema } from '../addresses';
import { AccountForm } from '../components/AccountForm';
import { AccountFrame } from '../components/AccountFrame';
import { ServerField } from '../components/ServerField';
import { useAccountForm } from '../hooks/useAccountForm';
import { useServerChoice } from '../hooks/useServerChoice';
import { emailInput } from '../inputs';

const schema = endpoints.signIn.input.extend({ serverUrl: serverUrlSchema });

const ENDINGS = {
  expired: (): string =>
    i18n.t('Your sign-in has ended. Sign in again to go on.'),
  revoked: (): string =>
    i18n.t(
      'An admin has revoked this shared device. It has forgotten its shipments and PINs.',
    ),
  lapsed: (): string =>
    i18n.t(
      'This device is no longer shared. An admin can set it up again with a new QR code.',
    ),
};

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const dispatch = useStoreDispatch();
  const server = useServerChoice();
  const ending = useStoreSelector(state => state.session.ending);
  const waitingWork = useStoreSelector(selectOthersWork);
  const form = useAccountForm({
    schema,
    defaultValues: { serverUrl: server.serverUrl, email: '', password: '' },
    async send({ serverUrl, ...credentials }) {
      server.choose(serverUrl);
      await dispatch(startSession('signIn', credentials));
    },
  });

  /** Takes along what was typed, so that nobody types it twice. */
  function leaveFor(screen: 'Reset' | 'SignUp'): void {
    const { serverUrl, email } = form.getValues();
    server.choose(serverUrlSchema.catch(server.serverUrl).parse(serverUrl));
    navigation.navigate(screen, email ? { email } : undefined);
  }

  return (
    <AccountFrame
      title={i18n.t('Sign in')}
      besideTitle={<DeviceLanguageButton style={styles.language} />}
      links={[
        { label: i18n.t('Forgot password?'), onPress: () => leaveFor('Reset') },
        { label: i18n.t('Create account'), onPress: () => leaveFor('SignUp') },
        {
          label: i18n.t('Use a link from an e-mail'),
          onPress: () => navigation.navigate('PasteLink'),
        },
        {
          label: i18n.t('Set up a shared device'),
          onPress: () => navigation.navigate('Enrol'),
        },
      ]}
    >
      {ending && ending !== 'requested' && (
        <Banner message={ENDINGS[ending]()} />
      )}
      <MissingLanguageBanner />
      <WaitingWorkBanners work={waitingWork} />
      <AccountForm form={form} submitLabel={i18n.t('Sign in')}>
        <ServerField {...form.field('serverUrl')} />
        <FormField {...emailInput()} {...form.field('email')} />
        <PasswordField label={i18n.t('Password')} {...form.field('password')} />
      </AccountForm>
    </AccountFrame>
  );
}

const styles = StyleSheet.create({
  // Its label lines up with the fields' edge, and its height adds nothing to the title's.
  language: { marginRight: -space.md, marginVertical: -space.sm },
});
