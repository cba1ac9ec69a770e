import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import {
  discardEntry,
  type Entry,
  isMail,
  type MailLink,
  refusalInWords,
  selectOwnEntries,
} from '@app/data';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { problemInWords } from '@app/utils/keptProblem';

function WaitingMail({ mail }: { mail: Entry<MailLink> }): ReactElement {
  const dispatch = useStoreDispatch();
  const attempt = useStoreSelector(state => state.sync.attempts[mail.id]);
  return (
    <Row
      label={mail.email}
      detail={
        refusalInWords(mail) ??
        (attempt?.setback && problemInWords(attempt.setback.reason))
      }
      trailing={
        <Button
          kind="plain"
          label={i18n.t('Cancel')}
          accessibilityLabel={i18n.t('Cancel the mail to {email}', {
            email: mail.email,
          })}
          disabled={typeof attempt?.progress === 'number'}
          onPress={() => void dispatch(discardEntry(mail)).catch(notifyOfError)}
        />
      }
    />
  );
}

/** The links that this device has yet to ask the server to mail. */
export function WaitingMails({
  shipmentId,
}: {
  shipmentId: string;
}): ReactElement | null {
  const mails = useStoreSelector(selectOwnEntries)
    .filter(isMail)
    .filter(mail => mail.shipmentId === shipmentId);
  if (mails.length === 0) return null;
  return (
    <Group label={i18n.t('Waiting to be mailed')}>
      {mails.map(mail => (
        <WaitingMail key={mail.id} mail={mail} />
      ))}
    </Group>
  );
}
