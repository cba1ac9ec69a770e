import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { i18n, isMailUnsent, type Link } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { Text } from '@app/components/Text';
import { useBackend, useOnline } from '@app/data';
import { AddressSheet } from '@app/features/accounts/components/AddressSheet';
import { explainMail } from '@app/features/accounts/mail';
import { useCopy } from '@app/hooks/useCopy';
import { space } from '@app/theme';

import { LinkRow } from './LinkRow';

export function LiveLink({ link }: { link: Link }): ReactElement {
  const { id, url, ownUrl = url, email } = link;
  const backend = useBackend();
  const confirm = useConfirm();
  const copy = useCopy();
  const online = useOnline();
  const [revoking, setRevoking] = useState(false);
  const [correcting, setCorrecting] = useState(false);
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

  async function resend(to: string): Promise<void> {
    await backend.call('resendLink', { id, email: to });
    notify(`A link will be mailed to ${to}`);
  }

  return (
    <View>
      <LinkRow link={link} />
      <View style={styles.body}>
        {isMailUnsent(link) && (
          <Button
            kind="secondary"
            icon="pencil-outline"
            label="Correct the address"
            accessibilityLabel={`Correct the address ${email}`}
            disabled={!online}
            onPress={() => setCorrecting(true)}
            style={styles.alone}
          />
        )}
        <Text selectable mono variant="caption" color="muted" numberOfLines={1}>
          {url}
        </Text>
        <View style={styles.actions}>
          <Button
            kind="secondary"
            label="Copy"
            accessibilityLabel={`Copy ${name}`}
            onPress={() => copy({ text: url, notice: i18n.t('Link copied') })}
          />
          <Button
            kind="secondary"
            label="Open"
            accessibilityLabel={`Open ${name}`}
            onPress={() => void Linking.openURL(ownUrl).catch(notifyOfError)}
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
      {correcting && email && (
        <AddressSheet
          email={email}
          note={explainMail(link)}
          send={resend}
          onClose={() => setCorrecting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  alone: { alignSelf: 'flex-start' },
  apart: { marginLeft: 'auto', marginRight: -space.sm },
});
