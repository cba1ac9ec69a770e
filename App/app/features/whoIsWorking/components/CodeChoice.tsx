import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import { type Enrolment, i18n, readEnrolment } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { FormField } from '@app/components/TextField';
import { AccountFrame } from '@app/features/accounts/components/AccountFrame';
import { useAccountForm } from '@app/features/accounts/hooks/useAccountForm';
import { useWayHome } from '@app/features/accounts/hooks/useWayHome';
import { ADDRESS_INPUT } from '@app/features/accounts/inputs';
import { CameraModal } from '@app/features/camera/components/CameraModal';

const schema = z.object({
  link: z.string().transform((text, context) => {
    const enrolment = readEnrolment(text);
    if (!enrolment)
      context.addIssue(i18n.t('Paste the whole link from your admin'));
    return enrolment ?? z.NEVER;
  }),
});

/** Takes an admin's code for a shared device, by the camera or as a link. */
export function CodeChoice({
  onFound,
}: {
  onFound: (enrolment: Enrolment) => void;
}): ReactElement {
  const wayHome = useWayHome();
  const [scan, setScan] = useState<'looking' | 'otherCode'>();
  const form = useAccountForm({
    schema,
    defaultValues: { link: '' },
    send: ({ link }) => onFound(link),
  });

  return (
    <AccountFrame
      title={i18n.t('Set up a shared device')}
      lead={i18n.t(
        'An admin gets its QR code under Settings, Shared devices, on another screen.',
      )}
      links={[wayHome]}
    >
      <Button
        large
        icon="qrcode-scan"
        label={i18n.t('Scan the QR code')}
        onPress={() => setScan('looking')}
      />
      <FormField
        {...ADDRESS_INPUT}
        {...form.field('link')}
        label={i18n.t('Or paste its link')}
      />
      <Button
        large
        kind="secondary"
        label={i18n.t('Continue')}
        onPress={form.submit}
      />
      {scan && (
        <CameraModal
          title={i18n.t('Scan the QR code')}
          hint={i18n.t("It is on your admin's screen")}
          failures={
            scan === 'otherCode'
              ? [i18n.t('That code is not for a shared device.')]
              : []
          }
          onCode={({ text }) => {
            const enrolment = readEnrolment(text);
            if (enrolment) onFound(enrolment);
            else setScan('otherCode');
          }}
          onClose={() => setScan(undefined)}
        />
      )}
    </AccountFrame>
  );
}
