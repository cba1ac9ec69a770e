import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import {
  apiKeyFieldsSchema,
  i18n,
  KEY_ROLES,
  nameOfKey,
  type NewApiKey,
} from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { useServerForm } from '@app/hooks/useServerForm';

import { KEY_RIGHTS } from '../keyWording';

export function NewApiKeyForm({
  onMade,
}: {
  onMade: (key: NewApiKey) => void;
}): ReactElement {
  const backend = useBackend();
  const form = useServerForm({
    schema: apiKeyFieldsSchema,
    defaultValues: { name: '', role: 'viewer' },
    send: values => backend.call('createApiKey', values).then(onMade),
  });
  useDraftForm('fields', form);
  const { control } = form;
  const name = useController({ control, name: 'name' }).field.value.trim();
  const role = useController({ control, name: 'role' }).field;

  return (
    <SettingsEditor
      title={i18n.t('New API key')}
      saveLabel={i18n.t('Create')}
      form={form}
    >
      {editor => (
        <>
          <Group
            form
            footer={i18n.t(
              'History and reports will show its work as “{name}”.',
              {
                name: nameOfKey(name || '…'),
              },
            )}
          >
            <FormField
              label={i18n.t('Name')}
              hint={i18n.t('The system that will use the key')}
              autoComplete="off"
              required
              autoFocus
              control={control}
              name="name"
              onSubmitEditing={editor.save}
            />
          </Group>
          <View role="radiogroup" aria-label={i18n.t('Rights')}>
            <Group
              label={i18n.t('Rights')}
              footer={i18n.t(
                'No key can change settings or users. A key goes on working when the admin who made it leaves.',
              )}
            >
              {KEY_ROLES.map(each => (
                <ChoiceRow
                  key={each}
                  label={KEY_RIGHTS[each].label()}
                  detail={KEY_RIGHTS[each].detail()}
                  selected={each === role.value}
                  onPress={() => role.onChange(each)}
                />
              ))}
            </Group>
          </View>
        </>
      )}
    </SettingsEditor>
  );
}
