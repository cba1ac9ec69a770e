import type { ReactElement } from 'react';

import { type FirstPin, i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { useOnline } from '@app/data';

import { usePinSlips } from '../hooks/usePinSlips';

interface FirstPinsProps {
  pins: FirstPin[];
}

export function FirstPins({ pins }: FirstPinsProps): ReactElement {
  return (
    <Group
      footer={i18n.t(
        'A first PIN lets its owner choose their own, on a shared device that has a connection. Until then, you can print it again in Users.',
      )}
    >
      {pins.map(({ user, pin }) => (
        <Row
          key={user.id}
          label={user.displayName}
          value={
            pin
              ? undefined
              : i18n.t({
                  id: 'Already changed [a PIN]',
                  message: 'Already changed',
                })
          }
          trailing={
            !!pin && (
              <Text selectable mono variant="title">
                {pin}
              </Text>
            )
          }
        />
      ))}
    </Group>
  );
}

export function PrintButton({ pins }: FirstPinsProps): ReactElement {
  const online = useOnline();
  const { busy, print } = usePinSlips(pins.map(({ user }) => user.id));
  return (
    <Button
      large
      icon="printer-outline"
      label={
        pins.length > 1
          ? i18n.t('Print a slip for each')
          : i18n.t('Print a slip')
      }
      disabled={!online}
      busy={busy}
      onPress={print}
    />
  );
}
