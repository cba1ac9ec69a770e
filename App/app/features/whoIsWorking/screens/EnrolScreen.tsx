import { type ReactElement, useState } from 'react';

import { type Enrolment, i18n } from '@stowshot/data';

import { useUser } from '@app/data';
import { AccountFrame } from '@app/features/accounts/components/AccountFrame';
import { useServerChoice } from '@app/features/accounts/hooks/useServerChoice';
import { useWayHome } from '@app/features/accounts/hooks/useWayHome';
import type { ScreenProps } from '@app/navigation/routes';

import { CodeChoice } from '../components/CodeChoice';
import { EnrolForm } from '../components/EnrolForm';

/** Makes this a shared device. The link in an admin's QR code opens it in a browser. */
export function EnrolScreen({
  navigation,
  route,
}: ScreenProps<'Enrol'>): ReactElement {
  const user = useUser();
  const wayHome = useWayHome();
  const { fixed, serverUrl } = useServerChoice();
  const [found, setFound] = useState<Enrolment>();
  const code = fixed && route.params?.code;
  const enrolment = code ? { serverUrl, code } : found;

  // The code may name another server, which must never be handed this person's token.
  if (user && !fixed)
    return (
      <AccountFrame
        title={i18n.t('Sign out first')}
        lead={i18n.t('A shared device is set up from Sign in.')}
        links={[wayHome]}
      />
    );

  if (!enrolment) return <CodeChoice onFound={setFound} />;
  return (
    <EnrolForm
      key={enrolment.code}
      {...enrolment}
      onOtherCode={() => {
        setFound(undefined);
        navigation.setParams({ code: undefined });
      }}
    />
  );
}
