import { type ReactElement, useState } from 'react';

import {
  type CallInput,
  displayNameSchema,
  type FirstPin,
  formatDay,
  hasRole,
  i18n,
  type Place,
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
import {
  aboutOnlyAdmin,
  aboutRestoring,
  removingQuestion,
  ROLE_NOTICES,
  steppingDownQuestion,
} from '../memberWording';
import { FirstPins, PrintButton } from './FirstPins';
import { aboutLastDay, LastDayRow, LastDaySheet } from './LastDay';
import { MemberBadge } from './MemberBadge';
import { PinGroup } from './PinGroup';
import { PinHistory } from './PinHistory';
import { PlaceGroups, PlaceSheet } from './PlaceGroups';
import { RoleChoice } from './RoleChoice';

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
  const { id, displayName: name, email, active, lastDay, pinState } = member;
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
  const nameLabel = i18n.t({ id: 'Name [of a person]', message: 'Name' });
  const close = (): void => setSheet(undefined);

  function closeFor(work: Promise<void>): void {
    close();
    work.catch(notifyOfError);
  }

  async function changeRole(role: Role): Promise<void> {
    if (!(await confirmLoss(isMe ? steppingDownQuestion() : undefined))) return;
    // A tie is lifted only after asking. The server refuses if a colleague has made one meanwhile.
    if (member.customerId && !(await confirm(liftingQuestion(name)))) return;
    const customerId = member.customerId ? null : undefined;
    await backend.call('updateUser', { id, role, customerId });
    notify(ROLE_NOTICES[role](name));
  }

  async function changePlace(
    field: keyof Place,
    chosenId: string | null,
  ): Promise<void> {
    if (chosenId === member[field]) return;
    const lifts = field === 'customerId' && !chosenId;
    if (lifts && !(await confirm(liftingQuestion(name)))) return;
    await backend.call('updateUser', { id, [field]: chosenId });
    if (field === 'homeSiteId') notify(i18n.t('Home site saved'));
    else if (lifts) notify(i18n.t('{name} now sees everything', { name }));
    else
      notify(
        i18n.t('{name} now sees only this customer’s shipments', { name }),
      );
  }

  async function update(
    fields: Omit<CallInput<'updateUser'>, 'id'>,
    notice: string,
  ): Promise<void> {
    await backend.call('updateUser', { id, ...fields });
    notify(notice);
  }

  async function remove(): Promise<void> {
    if (!(await confirmLoss(removingQuestion(member)))) return;
    await backend.call('removeUser', { id });
    notify(i18n.t('{name} was removed', { name }));
  }

  async function restore(): Promise<void> {
    await backend.call('updateUser', { id, active: true });
    notify(
      email
        ? i18n.t('{name} can sign in again', { name })
        : i18n.t('{name} was restored', { name }),
    );
  }

  const lines = [
    [...standingOf(member), email || i18n.t('No e-mail')].join(' · '),
    lastDay && i18n.t('Last day {day}', { day: formatDay(lastDay) }),
  ];

  return (
    <>
      <Row
        leading={
          <Avatar name={name} tone={active && !isPast ? 'accent' : 'muted'} />
        }
        label={isMe ? i18n.t('{name} (you)', { name }) : name}
        detail={lines.filter(Boolean).join('\n')}
        badge={<MemberBadge member={member} isPast={isPast} />}
        onPress={online ? () => setSheet('actions') : undefined}
      />
      <Sheet visible={sheet === 'actions'} title={name} onClose={close}>
        {!email && (
          <Group footer={active ? aboutLastDay() : undefined}>
            <Row
              label={nameLabel}
              value={name}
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
            lockedBecause={onlyAdmin ? aboutOnlyAdmin() : undefined}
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
              label={i18n.t('Remove from organisation')}
              onPress={() => closeFor(remove())}
            />
          </Group>
        )}
        {!active && (
          <Group footer={aboutRestoring(member)}>
            <Row
              kind="action"
              icon="account-check-outline"
              label={i18n.t({
                id: 'Restore [a removed person]',
                message: 'Restore',
              })}
              onPress={() => closeFor(restore())}
            />
          </Group>
        )}
      </Sheet>
      {sheet === 'name' && (
        <FieldSheet
          title={i18n.t({ id: 'Rename [a person]', message: 'Rename' })}
          input={{
            label: nameLabel,
            autoCapitalize: 'words',
            autoCorrect: false,
          }}
          value={name}
          schema={displayNameSchema}
          note={i18n.t(
            'Their earlier photos take the new name too. For someone else, add a new person.',
          )}
          send={typed =>
            update(
              { displayName: typed },
              i18n.t({ id: 'Name saved [of a person]', message: 'Name saved' }),
            )
          }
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
          onChoose={day =>
            closeFor(update({ lastDay: day }, i18n.t('Last day saved')))
          }
          onClose={close}
        />
      )}
      {firstPin && (
        <Sheet
          visible
          title={i18n.t('First PIN')}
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
