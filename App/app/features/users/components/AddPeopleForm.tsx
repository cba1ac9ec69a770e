import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';
import * as z from 'zod';

import {
  endpoints,
  type FirstPin,
  i18n,
  isRetryable,
  LIMITS,
  nameErrors,
  namesIn,
  ProblemError,
} from '@stowshot/data';

import { useDraftForm, useDraftState } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend, usePeople, useSites } from '@app/data';
import { SiteRow } from '@app/features/directory/components/DirectoryRow';
import { hasChoice } from '@app/features/directory/hasChoice';
import { LanguageRow } from '@app/features/language/LanguageRow';
import { OWN_LANGUAGES } from '@app/features/language/LanguageSheet';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { useServerForm } from '@app/hooks/useServerForm';
import { problemOf } from '@app/utils/problemOf';

import { listInput } from '../listInput';
import { aboutLastDay, LastDayRow, LastDaySheet } from './LastDay';
import { NamesPreview } from './NamesPreview';
import { aboutWorkersHome } from './PlaceGroups';

const MOST = LIMITS.workersAtOnce;
const tooMany = (): string =>
  i18n.t('Add at most {most} people at a time', { most: MOST });

const schema = endpoints.addWorkers.input
  .pick({ lastDay: true, language: true, homeSiteId: true })
  .extend({
    list: z
      .string()
      .transform(namesIn)
      .refine(names => names.length > 0, {
        error: () => i18n.t('Enter at least one name'),
      })
      .refine(names => names.length <= MOST, { error: tooMany }),
  });

export function AddPeopleForm({
  onAdded,
}: {
  onAdded: (pins: FirstPin[]) => void;
}): ReactElement {
  const backend = useBackend();
  const sites = useSites();
  const [id] = useDraftState('id', () => newId());
  const [choosingDay, setChoosingDay] = useState(false);
  // If a reply is lost, the feed brings these people, and they must not pass for namesakes of themselves.
  const [sentNames, setSentNames] = useDraftState<string[]>('sentNames', []);
  const takenNames = Object.values(usePeople())
    .filter(({ active }) => active)
    .map(({ displayName }) => displayName)
    .filter(name => !sentNames.includes(name));

  async function send({
    list: names,
    ...terms
  }: z.output<typeof schema>): Promise<void> {
    if (nameErrors(names, takenNames).some(Boolean))
      throw new ProblemError('invalid', {
        fields: {
          list: i18n.t('Correct or delete the names that are marked below'),
        },
      });
    setSentNames([...sentNames, ...names]);
    try {
      onAdded(
        (await backend.call('addWorkers', { id, names, ...terms })).items,
      );
    } catch (error) {
      const problem = problemOf(error);
      if (!isRetryable(problem)) setSentNames(sentNames);
      // Thrown without its `fields`, since a name's row has no place for the server's error.
      throw new ProblemError(problem.code, { detail: problem.detail });
    }
  }

  const form = useServerForm({
    schema,
    defaultValues: {
      list: '',
      lastDay: null,
      language: null,
      homeSiteId: null,
    },
    send,
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { list = '', ...person } = useWatch({ control });
  const found = namesIn(list);
  const names = found.slice(0, MOST);
  const preview = { names, faults: nameErrors(names, takenNames) };
  const choose =
    (field: 'lastDay' | 'language' | 'homeSiteId') =>
    (value: string | null): void =>
      form.setValue(field, value, { shouldDirty: true });

  return (
    <SettingsEditor
      title={i18n.t('Add people')}
      saveLabel={i18n.t('Add')}
      form={form}
    >
      {() => (
        <>
          <Group
            form
            footer={i18n.t(
              'They are operators who need no e-mail address, and work on shared devices with a PIN.',
            )}
          >
            <FormField
              {...listInput(Math.max(5, list.split('\n').length))}
              {...(found.length > MOST && { error: tooMany() })}
              control={control}
              name="list"
              label={i18n.t({ id: 'Names [of people]', message: 'Names' })}
              hint={i18n.t(
                'One on each line. You can paste them from a mail or a spreadsheet.',
              )}
              required
              autoFocus
              autoCapitalize="words"
            />
          </Group>
          <NamesPreview {...preview} faulty />
          <Group footer={aboutLastDay()}>
            <LastDayRow
              lastDay={person.lastDay}
              onPress={() => setChoosingDay(true)}
            />
          </Group>
          <Group
            footer={i18n.t(
              'A shared device changes to it when they tap their name. They can choose another themselves.',
            )}
          >
            <LanguageRow
              choices={OWN_LANGUAGES}
              value={person.language}
              onChange={choose('language')}
            />
          </Group>
          {hasChoice(sites, person.homeSiteId) && (
            <Group footer={aboutWorkersHome()}>
              <SiteRow
                label={i18n.t('Home site')}
                value={person.homeSiteId}
                onChange={choose('homeSiteId')}
              />
            </Group>
          )}
          <NamesPreview {...preview} faulty={false} />
          {choosingDay && (
            <LastDaySheet
              fromToday
              person={person}
              onChoose={choose('lastDay')}
              onClose={() => setChoosingDay(false)}
            />
          )}
        </>
      )}
    </SettingsEditor>
  );
}
