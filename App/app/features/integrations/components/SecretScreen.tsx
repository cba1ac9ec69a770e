import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';

interface SecretScreenProps {
  title: string;
  onDone: () => void;
  children: ReactNode;
}

/** Follows a form that has made a secret. Done is not in the title bar, where a second tap on Save would hit it. */
export function SecretScreen({
  title,
  onDone,
  children,
}: SecretScreenProps): ReactElement {
  return (
    <Screen title={title} back={false}>
      {children}
      <Group>
        <Row
          kind="action"
          icon="check"
          label={i18n.t('Done')}
          onPress={onDone}
        />
      </Group>
    </Screen>
  );
}
