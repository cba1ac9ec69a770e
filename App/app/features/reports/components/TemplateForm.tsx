import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';

import {
  isNumberKind,
  LIMITS,
  type ReportTemplate,
  reportTitle,
  type Step,
  type TemplateFields,
  templateFieldsSchema,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useMasterSteps } from '@app/data';
import { DeleteRow } from '@app/features/settings/components/DeleteRow';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { useServerForm } from '@app/hooks/useServerForm';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { ColumnList } from './ColumnList';
import { LayoutPreview } from './LayoutPreview';
import { PhotosPerRowChoice } from './PhotosPerRowChoice';

/** A new template needs only a name: it starts with the numbers that most reports are about. */
function startingFields(steps: readonly Step[]): TemplateFields {
  const numbers = steps
    .flatMap(step => step.items)
    .filter(item => isNumberKind(item.kind));
  return {
    name: '',
    header: '',
    columns: numbers.slice(0, LIMITS.reportColumns).map(item => item.id),
    photosPerRow: 2,
    runOnSubmit: false,
  };
}

/** Edits a template or, given none, adds one. */
export function TemplateForm({
  template,
}: {
  template?: ReportTemplate;
}): ReactElement {
  const backend = useBackend();
  const navigation = useNavigation();
  const steps = useMasterSteps();
  const sideBySide = useWidthClass() !== 'phone';
  const [id] = useState(() => template?.id ?? newId());
  const form = useServerForm({
    schema: templateFieldsSchema,
    defaultValues: template ?? startingFields(steps),
    async send(values, changed) {
      await (template
        ? backend.call('updateTemplate', { id, ...changed })
        : backend.call('createTemplate', { id, ...values }));
      notify('Template saved');
      navigation.goBack();
    },
  });
  const { control } = form;
  const header = useWatch({ control, name: 'header' });
  const { field: columns, fieldState } = useController({
    control,
    name: 'columns',
  });
  const { field: perRow } = useController({ control, name: 'photosPerRow' });
  const { field: onSubmit } = useController({ control, name: 'runOnSubmit' });
  const preview = (
    <LayoutPreview
      header={header}
      columns={columns.value}
      photosPerRow={perRow.value}
    />
  );

  async function deleteTemplate(): Promise<void> {
    await backend.call('deleteTemplate', { id });
    notify('Template deleted');
  }

  return (
    <SettingsEditor
      title={template ? 'Edit template' : 'New template'}
      width="wide"
      form={form}
    >
      {editor => (
        <View style={styles.panes}>
          <View style={styles.pane}>
            <Group form>
              <FormField
                control={control}
                name="name"
                label="Template name"
                required
                autoFocus={!template}
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('header')}
              />
              <FormField
                control={control}
                name="header"
                label="Header text"
                placeholder={reportTitle('')}
                hint="The title on the first page."
                onSubmitEditing={editor.save}
              />
            </Group>
            {!!fieldState.error?.message && (
              <Banner inset tone="wrong" message={fieldState.error.message} />
            )}
            <ColumnList itemIds={columns.value} onChange={columns.onChange} />
            <PhotosPerRowChoice
              value={perRow.value}
              onChange={perRow.onChange}
            />
            {!sideBySide && preview}
            <Group footer="Each submitted shipment then gets a report by itself, ready for viewers and links. If several templates are set, the one that best fits the shipment's steps runs.">
              <SwitchRow
                label="Run on Submit"
                value={!!onSubmit.value}
                onChange={onSubmit.onChange}
              />
            </Group>
            {template && (
              <DeleteRow
                label="Delete template"
                name={template.name}
                message="Reports already generated from it stay."
                editor={editor}
                onDelete={deleteTemplate}
              />
            )}
          </View>
          {sideBySide && <View style={styles.pane}>{preview}</View>}
        </View>
      )}
    </SettingsEditor>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  pane: { flex: 1 },
});
