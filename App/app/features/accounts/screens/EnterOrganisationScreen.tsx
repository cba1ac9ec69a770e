import { type ReactElement, useEffect, useState } from 'react';
import { v7 as newId } from 'uuid';
import * as z from 'zod';

import {
  isTimeZone,
  mailedCodeSchema,
  organisationFieldsSchema,
} from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { FormField } from '@app/components/TextField';
import {
  enterOrganisation,
  selectFormerWork,
  signOut,
  useServerData,
  useUser,
} from '@app/data';
import { RemovedNotice } from '@app/features/uploads/components/RemovedNotice';
import { useAppInView } from '@app/hooks/useAppInView';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { AccountForm } from '../components/AccountForm';
import { AccountFrame } from '../components/AccountFrame';
import { useAccountForm } from '../hooks/useAccountForm';
import { ADDRESS_INPUT, ORGANISATION_INPUT } from '../inputs';

const ASK_EVERY_MS = 4000;

/** They may join on another device, or be restored. Without an organisation there is no change feed to tell of it. */
function useWatchForMembership(): void {
  const { refresh } = useServerData('getMe', {});
  const inView = useAppInView();
  useEffect(() => {
    if (!inView) return;
    const timer = setInterval(() => void refresh(), ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [inView, refresh]);
}

function deviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : 'UTC';
}

export function EnterOrganisationScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const wasRemoved = useStoreSelector(selectFormerWork).length > 0;
  useWatchForMembership();
  const [joining, setJoining] = useState(false);
  const [founding] = useState(() => ({
    id: newId(),
    timeZone: deviceTimeZone(),
  }));

  const create = useAccountForm({
    schema: organisationFieldsSchema.pick({ name: true }),
    defaultValues: { name: '' },
    send: ({ name }) => dispatch(enterOrganisation({ ...founding, name })),
  });
  const join = useAccountForm({
    schema: z.object({ inviteCode: mailedCodeSchema }),
    defaultValues: { inviteCode: '' },
    send: input => dispatch(enterOrganisation(input)),
  });

  return (
    <AccountFrame
      title="Join or create an organisation"
      lead={`Shipments and photos belong to an organisation. You are signed in as ${user?.email}.`}
      links={[{ label: 'Sign out', onPress: () => dispatch(signOut()) }]}
    >
      {wasRemoved && <RemovedNotice />}
      <ChipGroup role="radiogroup" label="Create or join">
        <Chip
          role="radio"
          label="Create a new one"
          selected={!joining}
          onPress={() => setJoining(false)}
        />
        <Chip
          role="radio"
          label="Join with a code"
          selected={joining}
          onPress={() => setJoining(true)}
        />
      </ChipGroup>
      {joining ? (
        <AccountForm key="join" form={join} submitLabel="Join organisation">
          <FormField
            {...ADDRESS_INPUT}
            {...join.field('inviteCode')}
            label="Invite code"
            hint="Paste the code, or the whole link, from your invitation"
          />
        </AccountForm>
      ) : (
        <AccountForm
          key="create"
          form={create}
          submitLabel="Create organisation"
        >
          <FormField
            {...ORGANISATION_INPUT}
            {...create.field('name')}
            hint={`You become its admin. Its time zone is ${founding.timeZone}, which you can change in Settings.`}
          />
        </AccountForm>
      )}
    </AccountFrame>
  );
}
