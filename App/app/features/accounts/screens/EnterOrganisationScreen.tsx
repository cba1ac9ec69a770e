import type { ReactElement } from 'react';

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
          ? 'Join an organisation'
          : 'Join or create an organisation'
      }
      lead={`Shipments and photos belong to an organisation. You are signed in as ${user?.email}.`}
      links={[{ label: 'Sign out', onPress: () => dispatch(signOut()) }]}
    >
      {options?.invitations.map(invitation => (
        <InvitationOffer key={invitation.orgId} {...invitation} />
      ))}
      {options?.removedFrom.map(({ id, name }) => (
        <Banner
          key={id}
          tone="waiting"
          icon="account-remove-outline"
          title={`You were removed from ${name}`}
          message={
            hasFormerWork
              ? 'If an admin restores you, your work for it is sent by itself. They cannot do that while you belong to another organisation.'
              : 'An admin can restore you, but not while you belong to another organisation.'
          }
        />
      ))}
      {hasFormerWork && <FormerWorkNotice />}
      {options ? <EntryForms {...options} /> : <LoadingState />}
    </AccountFrame>
  );
}
