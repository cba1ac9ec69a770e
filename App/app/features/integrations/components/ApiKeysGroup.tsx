import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { type ApiKey, i18n, LIMITS } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';

import { ApiKeyRow } from './ApiKeyRow';
import { ApiKeySheet } from './ApiKeySheet';

export function ApiKeysGroup({ keys }: { keys: ApiKey[] }): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const [openId, setOpenId] = useState<string>();
  const open = keys.find(({ id }) => id === openId);
  const inUse = keys.filter(({ revokedAt }) => !revokedAt);

  return (
    <>
      <Group
        label={i18n.t('API keys')}
        footer={i18n.t(
          'With a key, a warehouse system or another program works here without a person’s password. You can have {most, number} keys in use, and each can make {requests, number} requests a minute.',
          { most: LIMITS.apiKeys, requests: LIMITS.keyRequestsPerMinute },
        )}
      >
        {keys.map(key => (
          <ApiKeyRow
            key={key.id}
            apiKey={key}
            onPress={() => setOpenId(key.id)}
          />
        ))}
        <Row
          kind="action"
          icon="plus"
          label={i18n.t('New API key')}
          disabled={!online || inUse.length >= LIMITS.apiKeys}
          onPress={() => navigation.navigate('NewApiKey')}
        />
      </Group>
      {open && (
        <ApiKeySheet apiKey={open} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
