import { type ReactElement, useState } from 'react';
import { v7 as newId } from 'uuid';
import * as z from 'zod';

import {
  i18n,
  isTimeZone,
  type JoinOptions,
  mailedCodeSchema,
  organisationFieldsSchema,
} from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { Text } from '@app/components/Text';
import { FormField } from '@app/components/TextField';
import { enterOrganisation } from '@app/data';
import { useStoreDispatch } from '@app/redux';

import { useAccountForm } from '../hooks/useAccountForm';
import { ADDRESS_INPUT, organisationInput } from '../inputs';
import { AccountForm } from './AccountForm';

function deviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : 'UTC';
}

/** Takes a new organisation's name or an invite code, as far as the server would. */
export function EntryForms({
  invitations,
  removedFrom,
  mayFound,
}: JoinOptions): ReactElement | null {
  const dispatch = useStoreDispatch();
  const [chosen, setChosen] = useState<'create' | 'join'>();
  const [founding] = useState(() => ({
    id: newId(),
    timeZone: deviceTimeZone(),
  }));
  // Whoever has been invited or removed hardly wants an organisation of their own.
  const isStranger = invitations.length + removedFrom.length === 0;
  const choice = chosen ?? (isStranger ? 'create' : undefined);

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
  const joinForm = (
    <AccountForm form={join} submitLabel={i18n.t('Join organisation')}>
      <FormField
        {...ADDRESS_INPUT}
        {...join.field('inviteCode')}
        label={i18n.t('Invite code')}
        hint={i18n.t('Paste the code, or the whole link, from your invitation')}
      />
    </AccountForm>
  );

  if (!mayFound)
    return (
      <>
        {invitations.length === 0 && (
          <Text variant="callout">
            {i18n.t(
              'This server is by invitation only. Ask an admin to invite your address, and the invitation appears here.',
            )}
          </Text>
        )}
        {joinForm}
      </>
    );

  return (
    <>
      <ChipGroup role="radiogroup" label={i18n.t('Create or join')}>
        <Chip
          role="radio"
          label={i18n.t('Create a new one')}
          selected={choice === 'create'}
          onPress={() => setChosen('create')}
        />
        <Chip
          role="radio"
          label={i18n.t('Join with a code')}
          selected={choice === 'join'}
          onPress={() => setChosen('join')}
        />
      </ChipGroup>
      {choice === 'join' && joinForm}
      {choice === 'create' && (
        <AccountForm form={create} submitLabel={i18n.t('Create organisation')}>
          <FormField
            {...organisationInput()}
            {...create.field('name')}
            hint={i18n.t(
              'You become its admin. Its time zone is {timeZone}, which you can change in Settings.',
              { timeZone: founding.timeZone },
            )}
          />
        </AccountForm>
      )}
    </>
  );
}
