import type { ReactElement } from 'react';

import { i18n, joinSentences } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { LoadingState } from '@app/components/EmptyState';
import { selectFormerWork, signOut, useUser } from '@app/data';
import { FormerWorkNotice } from '@app/features/uploads/components/FormerWorkNotice';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { AccountFrame } from '../components/AccountFrame';
import { EntryForms } from '../components/EntryForms';
import { InvitationOffer } from '../components/InvitationOffer';
import { useJoinWatch } from '../hooks/useJoinWatch';

export function EnterOrganisationScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const hasFormerWork = useStoreSelector(selectFormerWork).length > 0;
  const options = useJoinWatch();

  return (
    <AccountFrame
      title={
        options?.mayFound === false
          ? i18n.t('Join an organisation')
          : i18n.t('Join or create an organisation')
      }
      lead={joinSentences([
        i18n.t('Shipments and photos belong to an organisation.'),
        user &&
          i18n.t('You are signed in as {person}.', { person: user.email }),
      ])}
      links={[
        { label: i18n.t('Sign out'), onPress: () => dispatch(signOut()) },
      ]}
    >
      {options?.invitations.map(invitation => (
        <InvitationOffer key={invitation.orgId} {...invitation} />
      ))}
      {options?.removedFrom.map(({ id, name }) => (
        <Banner
          key={id}
          tone="waiting"
          icon="account-remove-outline"
          title={i18n.t('You were removed from {organisation}', {
            organisation: name,
          })}
          message={
            hasFormerWork
              ? i18n.t(
                  'If an admin restores you, your work for it is sent by itself. They cannot do that while you belong to another organisation.',
                )
              : i18n.t(
                  'An admin can restore you, but not while you belong to another organisation.',
                )
          }
        />
      ))}
      {hasFormerWork && <FormerWorkNotice />}
      {options ? <EntryForms {...options} /> : <LoadingState />}
    </AccountFrame>
  );
}
