import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { Link } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { Text } from '@app/components/Text';
import { useBackend, useOnline } from '@app/data';
import { useCopy } from '@app/hooks/useCopy';
import { space } from '@app/theme';

import { LinkRow } from './LinkRow';

export function LiveLink({ link }: { link: Link }): ReactElement {
  const { id, url, email } = link;
  const backend = useBackend();
  const confirm = useConfirm();
  const copy = useCopy();
  const online = useOnline();
  const [revoking, setRevoking] = useState(false);
  const name = email ? `the link for ${email}` : 'this link';

  async function revoke(): Promise<void> {
    const confirmed = await confirm({
      title: 'Revoke this link?',
      message: `It stops working at once, for ${email ? `${email} and anyone else` : 'everyone'} who has it.`,
      confirmLabel: 'Revoke',
      destructive: true,
    });
    if (!confirmed) return;
    setRevoking(true);
    await backend
      .call('revokeLink', { id })
      .then(() => notify('Link revoked'), notifyOfError);
    setRevoking(false);
  }

  return (
    <View>
      <LinkRow link={link} />
      <View style={styles.body}>
        <Text selectable mono variant="caption" color="muted" numberOfLines={1}>
          {url}
        </Text>
        <View style={styles.actions}>
          <Button
            kind="secondary"
            label="Copy"
            accessibilityLabel={`Copy ${name}`}
            onPress={() => copy('Link', url)}
          />
          <Button
            kind="secondary"
            label="Open"
            accessibilityLabel={`Open ${name}`}
            onPress={() => void Linking.openURL(url).catch(notifyOfError)}
          />
          <Button
            kind="plainDestructive"
            label="Revoke"
            accessibilityLabel={`Revoke ${name}`}
            disabled={!online}
            busy={revoking}
            onPress={() => void revoke()}
            style={styles.apart}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  apart: { marginLeft: 'auto', marginRight: -space.sm },
});
