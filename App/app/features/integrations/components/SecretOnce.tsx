import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { useCopy } from '@app/hooks/useCopy';

interface SecretOnceProps {
  /** What it is, such as "API key". */
  label: string;
  copiedNotice: string;
  secret: string;
  /** What to do with it. */
  note: string;
}

/** A secret that the server has just made, and will never give out again. */
export function SecretOnce({
  label,
  copiedNotice,
  secret,
  note,
}: SecretOnceProps): ReactElement {
  const copy = useCopy();
  return (
    <Group form label={label} footer={note}>
      <Text selectable mono variant="callout">
        {secret}
      </Text>
      <InlineMessage
        tone="waiting"
        icon="eye-off-outline"
        message={i18n.t('Copy it now. It will not be shown again.')}
      />
      <Button
        icon="content-copy"
        label={i18n.t('Copy')}
        onPress={() => copy({ text: secret, notice: copiedNotice })}
      />
    </Group>
  );
}
