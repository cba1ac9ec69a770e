import type { ReactElement } from 'react';

import { type ApiKey, i18n } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { useFormatTime } from '@app/data';

import { lastUseOf, rightsOf } from '../keyWording';

interface ApiKeyRowProps {
  apiKey: ApiKey;
  onPress: () => void;
}

export function ApiKeyRow({ apiKey, onPress }: ApiKeyRowProps): ReactElement {
  const formatTime = useFormatTime();
  const { name, lastFour, revokedAt } = apiKey;
  return (
    <Row
      leading={
        <IconTile name="key-outline" color={revokedAt ? 'border' : 'accent'} />
      }
      label={name}
      detail={`${rightsOf(apiKey)} · …${lastFour}\n${lastUseOf(apiKey, formatTime)}`}
      badge={
        revokedAt && (
          <Badge
            label={i18n.t({ id: 'Revoked [an API key]', message: 'Revoked' })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
