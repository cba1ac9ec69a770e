import { type ReactElement, useState } from 'react';

import {
  type CallInput,
  displayNameSchema,
  type FirstPin,
  formatDay,
  hasRole,
  i18n,
  type Place,
  PROBLEMS,
  type Role,
  type User,
} from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { useConfirm } from '@app/components/Confirm';
import { FieldSheet } from '@app/components/FieldSheet';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { useBackend, useOnline, useUser } from '@app/data';
import {
  LanguageSheet,
  nameOfLanguage,
  OWN_LANGUAGES,
} from '@app/features/language/LanguageSheet';

import { useAdminQuestion } from '../hooks/useAdminQuestion';
import { useIsPast } from '../hooks/useIsPast';
import { useStanding } from '../hooks/useStanding';
import { liftingQuestion } from '../liftingQuestion';
import { FirstPins, PrintButton } from './FirstPins';
import { ABOUT_LAST_DAY, LastDayRow, LastDaySheet } from './LastDay';
import { MemberBadge } from './MemberBadge';
import { PinGroup } from './PinGroup';
import { PinHistory } from './PinHistory';
import { PlaceGroups, PlaceSheet } from './PlaceGroups';
import { RoleChoice } from './RoleChoice';

const STEP_DOWN = {
  title: 'Stop being an admin?',
  message:
    'You will lose these settings, and only another admin can give them back.',
  confirmLabel: 'Change my role',
  destructive: true,
};

const ONLY_ADMIN = (): string =>
  `${PROBLEMS.last_admin.message()}. Make someone else an admin first.`;

function aboutRemoval({ email, pinState }: User): string {
  return [
    email
      ? 'They are signed out at once. Their photos stay, under “Former user”. You can restore them later.'
      : 'Their photos stay, under “Former user”. To keep their name on them, set a last day instead.',
    pinState !== 'none' &&
      'Their PIN stops working on each shared device at its next contact, and their unsent work stays there for an admin to send or save.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

interface MemberRowProps {
  member: User;
  onlyAdmin?: boolean;
  /** Whether someone who has e-mail and no PIN is offered one. */
  offersPin?: boolean;
}

/** A present or removed member, and the sheet of what can be done about them. */
export function MemberRow({
  member,
  onlyAdmin,
  offersPin = false,
}: MemberRowProps): ReactElement {
  const { id, displayName, email, active, lastDay, pinState } = member;
  const backend = useBackend();
  const confirm = useConfirm();
  const confirmLoss = useAdminQuestion(member);
  const online = useOnline();
  const isMe = useUser()?.id === id;
  const standingOf = useStanding();
  const isPast = useIsPast()(member);
  const mayWork = active && hasRole(member, 'operator') && !isPast;
  const [sheet, setSheet] = useState<
    'actions' | 'name' | 'language' | 'lastDay' | keyof Place
  >();
  const [firstPin, setFirstPin] = useState<FirstPin>();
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

  async function update(
    fields: Omit<CallInput<'updateUser'>, 'id'>,
    notice: string,
  ): Promise<void> {
    await backend.call('updateUser', { id, ...fields });
    notify(notice);
  }

  async function remove(): Promise<void> {
    const confirmed = await confirmLoss({
      title: `Remove ${displayName}?`,
      message: aboutRemoval(member),
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!confirmed) return;
    await backend.call('removeUser', { id });
    notify(`${displayName} was removed`);
  }

  async function restore(): Promise<void> {
    await backend.call('updateUser', { id, active: true });
    notify(
      email
        ? `${displayName} can sign in again`
        : `${displayName} was restored`,
    );
  }

  const lines = [
    [...standingOf(member), email || 'No e-mail'].join(' · '),
    lastDay && `Last day ${formatDay(lastDay)}`,
  ];

  return (
    <>
      <Row
        leading={
          <Avatar
            name={displayName}
            tone={active && !isPast ? 'accent' : 'muted'}
          />
        }
        label={isMe ? `${displayName} (you)` : displayName}
        detail={lines.filter(Boolean).join('\n')}
        badge={<MemberBadge member={member} isPast={isPast} />}
        onPress={online ? () => setSheet('actions') : undefined}
      />
      <Sheet visible={sheet === 'actions'} title={displayName} onClose={close}>
        {!email && (
          <Group footer={active ? ABOUT_LAST_DAY : undefined}>
            <Row
              label="Name"
              value={displayName}
              onPress={() => setSheet('name')}
            />
            <Row
              label={i18n.t('Language')}
              value={nameOfLanguage(member.language)}
              onPress={() => setSheet('language')}
            />
            <LastDayRow lastDay={lastDay} onPress={() => setSheet('lastDay')} />
          </Group>
        )}
        {active && !!email && (
          <RoleChoice
            value={member.role}
            onChange={role => closeFor(changeRole(role))}
            lockedBecause={onlyAdmin ? ONLY_ADMIN() : undefined}
          />
        )}
        <PlaceGroups person={member} onOpen={setSheet} />
        {mayWork && (offersPin || !email || pinState !== 'none') && (
          <PinGroup
            member={member}
            closeFor={closeFor}
            onFirstPin={setFirstPin}
          />
        )}
        <PinHistory member={member} />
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
      {sheet === 'name' && (
        <FieldSheet
          title="Rename"
          input={{ label: 'Name', autoCapitalize: 'words', autoCorrect: false }}
          value={displayName}
          schema={displayNameSchema}
          note="Their earlier photos take the new name too. For someone else, add a new person."
          send={name => update({ displayName: name }, 'Name saved')}
          onClose={close}
        />
      )}
      {sheet === 'language' && (
        <LanguageSheet
          visible
          choices={OWN_LANGUAGES}
          value={member.language}
          onChoose={language =>
            closeFor(update({ language }, i18n.t('Language saved')))
          }
          onClose={close}
        />
      )}
      {sheet === 'lastDay' && (
        <LastDaySheet
          person={member}
          onChoose={day => closeFor(update({ lastDay: day }, 'Last day saved'))}
          onClose={close}
        />
      )}
      {firstPin && (
        <Sheet
          visible
          title="First PIN"
          footer={<PrintButton pins={[firstPin]} />}
          onClose={() => setFirstPin(undefined)}
        >
          <FirstPins pins={[firstPin]} />
        </Sheet>
      )}
      {(sheet === 'customerId' || sheet === 'homeSiteId') && (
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
