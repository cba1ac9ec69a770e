import { type ReactElement, useMemo, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';

import {
  columnsOfStep,
  i18n,
  isNameFree,
  isNumberKind,
  knownLanguage,
  LANGUAGES,
  LIMITS,
  lookUp,
  mostPhotosPerRow,
  PAPER_SIZES,
  photosAbreast,
  REPORT_LAYOUTS,
  reportColumns,
  type ReportLayout,
  type ReportTemplate,
  reportTitle,
  spellOut,
  type Step,
  type TemplateFields,
  templateFieldsSchema,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Group } from '@app/components/Group';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import {
  useAllSteps,
  useBackend,
  useMasterSteps,
  useOrganisation,
  useTemplates,
} from '@app/data';
import { LanguageRow } from '@app/features/language/LanguageRow';
import { nameOfLanguage } from '@app/features/language/LanguageSheet';
import {
  CrossingSheet,
  type FieldWording,
} from '@app/features/settings/components/CrossingSheet';
import { PreviewEditor } from '@app/features/settings/components/PreviewEditor';
import { useRecordForm } from '@app/features/settings/hooks/useRecordForm';

import { LAYOUTS, PAPERS } from '../describe';
import { ColumnList } from './ColumnList';
import { LayoutPreview } from './LayoutPreview';
import { PhotosPerRowChoice } from './PhotosPerRowChoice';
import { TemplateChoice } from './TemplateChoice';

/** A new template starts with the numbers that most reports are about. The first has a name too, so Save is all it takes. */
function startingFields(
  steps: readonly Step[],
  isFirst: boolean,
): TemplateFields {
  const numbers = steps
    .flatMap(step => step.items)
    .filter(item => isNumberKind(item.kind));
  return {
    name: isFirst
      ? i18n.t({
          id: 'Standard [the name of a report template]',
          message: 'Standard',
        })
      : '',
    header: '',
    layout: 'columns',
    paper: 'a4',
    language: i18n.language,
    columns: numbers.slice(0, LIMITS.reportColumns).map(item => item.id),
    photosPerRow: 2,
    runOnSubmit: false,
  };
}

/**
 * A record that an earlier version of the app stored has no layout, paper or language. One that this version does not
 * know stays unticked.
 */
function fieldsOf({
  layout = 'columns',
  paper = 'a4',
  language = 'en',
  ...template
}: ReportTemplate): TemplateFields {
  return {
    ...template,
    layout: REPORT_LAYOUTS.find(known => known === layout),
    paper: PAPER_SIZES.find(known => known === paper),
    language: knownLanguage(language),
  };
}

function wordingOf(steps: readonly Step[]): FieldWording<TemplateFields> {
  return {
    name: { label: i18n.t('Template name') },
    header: { label: i18n.t('Header text') },
    layout: {
      label: i18n.t('Layout'),
      show: (layout = 'columns') =>
        lookUp(LAYOUTS, layout)?.label() ?? spellOut(layout),
    },
    paper: {
      label: i18n.t({ id: 'Paper [its size]', message: 'Paper' }),
      show: (paper = 'a4') => lookUp(PAPERS, paper)?.label() ?? spellOut(paper),
    },
    language: {
      label: i18n.t('Language'),
      show: (language = 'en') => nameOfLanguage(language),
    },
    columns: {
      label: i18n.t('Columns'),
      show: ids =>
        reportColumns(ids, steps)
          .map(({ label }) => `• ${label}`)
          .join('\n'),
    },
    photosPerRow: { label: i18n.t('Photos per row') },
    runOnSubmit: {
      label: i18n.t('Run on Submit'),
      show: on =>
        on
          ? i18n.t({ id: 'On [a setting]', message: 'On' })
          : i18n.t({ id: 'Off [a setting]', message: 'Off' }),
    },
  };
}

/** Edits a template or, given none, adds one. */
export function TemplateForm({
  template,
}: {
  template?: ReportTemplate;
}): ReactElement {
  const backend = useBackend();
  const steps = useMasterSteps();
  const allSteps = useAllSteps();
  const [id] = useState(() => template?.id ?? newId());
  const isForCustomers = useOrganisation()?.customerTemplateId === id;
  const templates = useTemplates();
  const isFirst = templates.length === 0;
  const schema = useMemo(
    () =>
      templateFieldsSchema.extend({
        name: templateFieldsSchema.shape.name.refine(
          name => isNameFree(name, template ?? { id }, templates),
          { error: () => i18n.t('Another template has this name') },
        ),
      }),
    [template, id, templates],
  );
  const { form, question } = useRecordForm({
    schema,
    defaultValues: template
      ? fieldsOf(template)
      : startingFields(steps, isFirst),
    record: template,
    update: edit => backend.call('updateTemplate', { id, ...edit }),
    create: values => backend.call('createTemplate', { id, ...values }),
    notice: i18n.t('Template saved'),
  });
  const { control } = form;
  const header = useWatch({ control, name: 'header' });
  const { field: columns, fieldState } = useController({
    control,
    name: 'columns',
  });
  const { field: perRow } = useController({ control, name: 'photosPerRow' });
  const { field: onSubmit } = useController({ control, name: 'runOnSubmit' });
  const { field: layout } = useController({ control, name: 'layout' });
  const { field: paper } = useController({ control, name: 'paper' });
  const { field: language } = useController({ control, name: 'language' });
  const photosPerRow = photosAbreast({
    layout: layout.value,
    photosPerRow: perRow.value,
  });

  function chooseLayout(chosen: ReportLayout): void {
    layout.onChange(chosen);
    // A checklist makes no use of columns, but every template must have one.
    const [first] = allSteps.flatMap(columnsOfStep);
    if (chosen === 'checklist' && columns.value.length === 0 && first)
      columns.onChange([first.item.id]);
  }

  return (
    <PreviewEditor
      kind="template"
      savedName={template?.name}
      form={form}
      preview={
        <LayoutPreview
          header={header}
          columns={columns.value}
          layout={layout.value}
          photosPerRow={photosPerRow}
        />
      }
      deletion={{
        message: isForCustomers
          ? i18n.t(
              'This is the template for customers, who will get no reports until you choose another in Customers. Reports already generated from it stay for your own people.',
            )
          : i18n.t('Reports already generated from it stay.'),
        send: () => backend.call('deleteTemplate', { id }),
      }}
    >
      {editor => (
        <>
          <Group form>
            <FormField
              control={control}
              name="name"
              label={i18n.t('Template name')}
              required
              autoFocus={!template && !isFirst}
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus('header')}
            />
            <FormField
              control={control}
              name="header"
              label={i18n.t('Header text')}
              placeholder={reportTitle('')}
              hint={i18n.t('The title on the first page.')}
              onSubmitEditing={editor.save}
            />
          </Group>
          <Group
            footer={i18n.t(
              'Its reports are in this language, and so are the mails that bring them to customers. Your own step and tag names stay as they are.',
            )}
          >
            <LanguageRow
              choices={LANGUAGES}
              value={language.value}
              onChange={language.onChange}
            />
          </Group>
          <TemplateChoice
            label={i18n.t('Layout')}
            values={REPORT_LAYOUTS}
            wording={LAYOUTS}
            value={layout.value}
            onChange={chooseLayout}
          />
          {!!fieldState.error?.message && (
            <Banner inset tone="wrong" message={fieldState.error.message} />
          )}
          {layout.value !== 'checklist' && (
            <ColumnList itemIds={columns.value} onChange={columns.onChange} />
          )}
          <PhotosPerRowChoice
            value={photosPerRow}
            most={mostPhotosPerRow(layout.value)}
            onChange={perRow.onChange}
          />
          <TemplateChoice
            label={i18n.t({ id: 'Paper [its size]', message: 'Paper' })}
            values={PAPER_SIZES}
            wording={PAPERS}
            value={paper.value}
            onChange={paper.onChange}
          />
          <Group
            footer={i18n.t(
              "Each submitted shipment then gets a report by itself, ready for viewers and links. If several templates are set, the one that best fits the shipment's steps runs.",
            )}
          >
            <SwitchRow
              label={i18n.t('Run on Submit')}
              value={!!onSubmit.value}
              onChange={onSubmit.onChange}
            />
          </Group>
          <CrossingSheet
            question={question}
            wording={wordingOf(allSteps)}
            onSave={editor.save}
          />
        </>
      )}
    </PreviewEditor>
  );
}
