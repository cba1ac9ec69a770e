import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { SecretOnce } from './SecretOnce';

export function WebhookSecret({ secret }: { secret: string }): ReactElement {
  return (
    <SecretOnce
      label={i18n.t('Signing secret')}
      copiedNotice={i18n.t('Signing secret copied')}
      secret={secret}
      note={i18n.t(
        'Give it to the receiver, which can then check each delivery with any Standard Webhooks library.',
      )}
    />
  );
}
