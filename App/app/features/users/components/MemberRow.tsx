import { type ReactElement, useState } from 'react';

import { type Place, PROBLEMS, type Role, type User } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useOnline, useUser } from '@app/data';

import { useAdminQuestion } from '../hooks/useAdminQuestion';
import { useStanding } from '../hooks/useStanding';
import { liftingQuestion } from '../liftingQuestion';
import { PlaceGroups, PlaceSheet } from './PlaceGroups';
import { RoleChoice } from './RoleChoice';

const STEP_DOWN = {
  title: 'Stop being an admin?',
  message:
    'You will lose these settings, and only another admin can give them back.',
  confirmLabel: 'Change my role',
  destructive: true,
};

const ONLY_ADMIN = `${PROBLEMS.last_admin.message}. Make someone else an admin first.`;

interface MemberRowProps {
  member: User;
  onlyAdmin?: boolean;
}

/** A present or removed member, and the sheet of what can be done about them. */
export function MemberRow({ member, onlyAdmin }: MemberRowProps): ReactElement {
  const { id, displayName, email, active } = member;
  const backend = useBackend();
  const confirm = useConfirm();
  const confirmLoss = useAdminQuestion(member);
  const online = useOnline();
  const isMe = useUser()?.id === id;
  const standingOf = useStanding();
  const [sheet, setSheet] = useState<'actions' | keyof Place>();
  const close = (): void => setSheet(undefined);

  function closeFor(work: Promise<void>): void {
    close();
    work.catch(notifyOfError);
  }

  async function changeRole(role: Role): Promise<void> {
    if (!(await confirmLoss(isMe ? STEP_DOWN : undefined))) return;
    // A tie is lifted only after asking. The server refuses if a colleague has made one meanwhile.
    if (member.customerId && !(await confirm(liftingQuestion(displayName))))
      return;
    const customerId = member.customerId ? null : undefined;
    await backend.call('updateUser', { id, role, customerId });
    notify(`${displayName} now has the ${role} role`);
  }

  async function changePlace(
    field: keyof Place,
    chosenId: string | null,
  ): Promise<void> {
    if (chosenId === member[field]) return;
    const lifts = field === 'customerId' && !chosenId;
    if (lifts && !(await confirm(liftingQuestion(displayName)))) return;
    await backend.call('updateUser', { id, [field]: chosenId });
    if (field === 'homeSiteId') notify('Home site saved');
    else if (lifts) notify(`${displayName} now sees everything`);
    else notify(`${displayName} now sees only this customer’s shipments`);
  }

  async function remove(): Promise<void> {
    const confirmed = await confirmLoss({
      title: `Remove ${displayName}?`,
      message:
        'They are signed out at once. Their photos stay, under “Former user”. You can restore them later.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('removeUser', { id });
    notify(`${displayName} was removed`);
  }

  async function restore(): Promise<void> {
    await backend.call('updateUser', { id, active: true });
    notify(`${displayName} can sign in again`);
  }

  return (
    <>
      <Row
        leading={
          <Avatar name={displayName} tone={active ? 'accent' : 'muted'} />
        }
        label={isMe ? `${displayName} (you)` : displayName}
        detail={[...standingOf(member), email].join(' · ')}
        onPress={online ? () => setSheet('actions') : undefined}
      />
      <Sheet visible={sheet === 'actions'} title={displayName} onClose={close}>
        {active && (
          <RoleChoice
            value={member.role}
            onChange={role => closeFor(changeRole(role))}
            lockedBecause={onlyAdmin ? ONLY_ADMIN : undefined}
          />
        )}
        <PlaceGroups person={member} onOpen={setSheet} />
        {active && !isMe && (
          <Group>
            <Row
              kind="destructive"
              icon="account-remove-outline"
              label="Remove from organisation"
              onPress={() => closeFor(remove())}
            />
          </Group>
        )}
        {!active && (
          <Group
            footer={`They get the ${member.role} role back, and their name returns to their photos.`}
          >
            <Row
              kind="action"
              icon="account-check-outline"
              label="Restore"
              onPress={() => closeFor(restore())}
            />
          </Group>
        )}
      </Sheet>
      {sheet && sheet !== 'actions' && (
        <PlaceSheet
          field={sheet}
          person={member}
          onChoose={chosenId => closeFor(changePlace(sheet, chosenId))}
          onClose={close}
        />
      )}
    </>
  );
}
