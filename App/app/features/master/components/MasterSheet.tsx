import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { v7 as newId } from 'uuid';

import {
  i18n,
  joinWithCommas,
  type Master,
  masterFieldsSchema,
  READY_MADE_KEYS,
  READY_MADE_MASTERS,
  type ReadyMadeKey,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { InlineMessage } from '@app/components/InlineMessage';
import { notify } from '@app/components/Notice';
import { ChoiceRow } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';
import { useServerForm } from '@app/hooks/useServerForm';
import { problemOf } from '@app/utils/problemOf';

interface Start {
  key?: ReadyMadeKey;
  name: string;
  detail: string;
}

const starts = (): Start[] => [
  { name: '', detail: i18n.t('Add your own steps') },
  ...READY_MADE_KEYS.map(key => {
    const { name, steps } = READY_MADE_MASTERS[key];
    return {
      key,
      name: name(),
      detail: joinWithCommas(steps().map(step => step.name)),
    };
  }),
];

interface MasterSheetProps {
  master?: Master;
  onSaved?: (masterId: string) => void;
  onClose: () => void;
}

/** Renames a master or, given none, adds one. It is open for as long as it is rendered. */
export function MasterSheet({
  master,
  onSaved,
  onClose,
}: MasterSheetProps): ReactElement {
  const backend = useBackend();
  const [id] = useState(() => master?.id ?? newId());
  const [readyMade, setReadyMade] = useState<ReadyMadeKey>();
  const form = useServerForm({
    schema: masterFieldsSchema,
    defaultValues: { name: master?.name ?? '' },
    async send({ name }) {
      if (master) await backend.call('updateMaster', { id, name });
      else {
        await backend.call('createMaster', { id, name, readyMade });
        // Fetches the new master's steps, or it would look empty until the change feed brings them.
        await backend.call('listSteps', { masterId: id });
      }
      onClose();
      onSaved?.(id);
      notify(master ? i18n.t('Master renamed') : i18n.t('Master added'));
    },
  });
  const { errors, isSubmitting } = form.formState;
  const save = (): void =>
    void form
      .submit()
      .catch((error: unknown) =>
        form.setError('root', { message: problemOf(error).detail }),
      );

  function startFrom({ key, name }: Start): void {
    setReadyMade(key);
    const typedOwn = starts().every(
      start => start.name !== form.getValues('name'),
    );
    if (!typedOwn) form.reset({ name });
  }

  return (
    <Sheet
      visible
      title={master ? i18n.t('Rename master') : i18n.t('Add master')}
      onClose={onClose}
      footer={
        <>
          {!!errors.root?.message && (
            <InlineMessage tone="wrong" message={errors.root.message} />
          )}
          <Button
            large
            label={master ? i18n.t('Save') : i18n.t('Add')}
            busy={isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <Group form>
        <FormField
          control={form.control}
          name="name"
          label={i18n.t('Master name')}
          hint={i18n.t('The kind of job. Operators choose by this name.')}
          autoFocus={!!master}
          onSubmitEditing={save}
        />
      </Group>
      {!master && (
        <View role="radiogroup" aria-label={i18n.t('Start from')}>
          <Group label={i18n.t('Start from')}>
            {starts().map(start => (
              <ChoiceRow
                key={start.name}
                label={
                  start.name ||
                  i18n.t({
                    id: 'Blank [a master without steps]',
                    message: 'Blank',
                  })
                }
                detail={start.detail}
                selected={start.key === readyMade}
                onPress={() => startFrom(start)}
              />
            ))}
          </Group>
        </View>
      )}
    </Sheet>
  );
}
