import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';
import * as z from 'zod';

import { type Step, stepFieldsSchema } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';
import { DeleteRow } from '@app/features/settings/components/DeleteRow';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import type { FormItem } from '@app/features/tagging/components/TagField';
import { useServerForm } from '@app/hooks/useServerForm';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { FormPreview } from './FormPreview';
import { ItemList } from './ItemList';

const schema = stepFieldsSchema.extend({
  minPhotos: z
    .string()
    .transform(Number)
    .pipe(stepFieldsSchema.shape.minPhotos.unwrap()),
});

interface StepFormProps {
  step: Step | undefined;
  masterId: string | undefined;
}

/** Edits a step or, given none, adds one to the master. */
export function StepForm({ step, masterId }: StepFormProps): ReactElement {
  const backend = useBackend();
  const navigation = useNavigation();
  const sideBySide = useWidthClass() !== 'phone';
  const [id] = useState(() => step?.id ?? newId());

  const form = useServerForm({
    schema,
    defaultValues: {
      name: step?.name ?? '',
      hint: step?.hint ?? '',
      minPhotos: String(step?.minPhotos ?? 0),
      items: step?.items ?? [],
    },
    async send(values, changed) {
      await (step
        ? backend.call('updateStep', { id, ...changed })
        : backend.call('createStep', { id, masterId, ...values }));
      notify('Step saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'items' });
  // The route lets an item go without an id, but the list gives one to each.
  const items = field.value as FormItem[];
  const itemErrors = form.formState.errors.items;

  const preview = <FormPreview stepName={name} items={items} />;
  async function deleteStep(): Promise<void> {
    await backend.call('deleteStep', { id });
    notify('Step deleted');
  }

  return (
    <SettingsEditor
      title={step ? 'Edit step' : 'New step'}
      width="wide"
      scroll={false}
      form={form}
    >
      {editor => (
        <View style={styles.columns}>
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.form}>
            {step?.archived && (
              <Banner
                inset
                tone="waiting"
                message="This step has been deleted."
              />
            )}
            <Group form>
              <FormField
                control={control}
                name="name"
                label="Step name"
                autoFocus={!step}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('hint')}
              />
              <FormField
                control={control}
                name="hint"
                label="Hint"
                multiline
                numberOfLines={2}
                hint="What to photograph. It shows in the checklist and on the camera."
              />
              <FormField
                control={control}
                name="minPhotos"
                label="Minimum photos"
                hint="Submit needs this many. With 0, there is no minimum."
                inputMode="numeric"
                mono
                selectTextOnFocus
                onSubmitEditing={editor.save}
              />
            </Group>
            <ItemList
              items={items}
              onChange={field.onChange}
              errorsOf={index => ({
                label: itemErrors?.[index]?.label?.message,
                kind: (itemErrors?.[index]?.kind ?? itemErrors?.[index]?.id)
                  ?.message,
              })}
            />
            {!!itemErrors?.message && (
              <Banner inset tone="wrong" message={itemErrors.message} />
            )}
            {!sideBySide && preview}
            {step && !step.archived && (
              <DeleteRow
                label="Delete step"
                name={step.name}
                message="Operators will no longer be asked for this step. Photos and values already recorded under it stay in their shipments and reports."
                editor={editor}
                onDelete={deleteStep}
              />
            )}
          </ScrollView>
          {sideBySide && (
            <ScrollView style={styles.preview}>{preview}</ScrollView>
          )}
        </View>
      )}
    </SettingsEditor>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  form: { width: '60%' },
  preview: { width: '40%' },
});
