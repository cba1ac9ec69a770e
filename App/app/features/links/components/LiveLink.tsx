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

/** What tells one link's buttons from the next one's, and whom revoking it shuts out. */
function wordingFor(
  email: string | null,
): Record<'copy' | 'open' | 'revoke' | 'effect', string> {
  if (!email)
    return {
      copy: i18n.t('Copy this link'),
      open: i18n.t('Open this link'),
      revoke: i18n.t('Revoke this link'),
      effect: i18n.t('It stops working at once, for everyone who has it.'),
    };
  return {
    copy: i18n.t('Copy the link for {email}', { email }),
    open: i18n.t('Open the link for {email}', { email }),
    revoke: i18n.t('Revoke the link for {email}', { email }),
    effect: i18n.t(
      'It stops working at once, for {email} and anyone else who has it.',
      { email },
    ),
  };
}

export function LiveLink({ link }: { link: Link }): ReactElement {
  const { id, url, ownUrl = url, email } = link;
  const backend = useBackend();
  const confirm = useConfirm();
  const copy = useCopy();
  const online = useOnline();
  const [revoking, setRevoking] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  const wording = wordingFor(email);

  async function revoke(): Promise<void> {
    const confirmed = await confirm({
      title: i18n.t('Revoke this link?'),
      message: wording.effect,
      confirmLabel: i18n.t('Revoke'),
      destructive: true,
    });
    if (!confirmed) return;
    setRevoking(true);
    await backend
      .call('revokeLink', { id })
      .then(() => notify(i18n.t('Link revoked')), notifyOfError);
    setRevoking(false);
  }

  async function resend(to: string): Promise<void> {
    await backend.call('resendLink', { id, email: to });
    notify(i18n.t('A link will be mailed to {email}', { email: to }));
  }

  return (
    <View>
      <LinkRow link={link} />
      <View style={styles.body}>
        {isMailUnsent(link) && (
          <Button
            kind="secondary"
            icon="pencil-outline"
            label={i18n.t('Correct the address')}
            accessibilityLabel={i18n.t('Correct the address {email}', {
              email: email ?? '',
            })}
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
            label={i18n.t('Copy')}
            accessibilityLabel={wording.copy}
            onPress={() => copy({ text: url, notice: i18n.t('Link copied') })}
          />
          <Button
            kind="secondary"
            label={i18n.t('Open')}
            accessibilityLabel={wording.open}
            onPress={() => void Linking.openURL(ownUrl).catch(notifyOfError)}
          />
          <Button
            kind="plainDestructive"
            label={i18n.t('Revoke')}
            accessibilityLabel={wording.revoke}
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
