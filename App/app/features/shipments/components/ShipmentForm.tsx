import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { useWatch } from 'react-hook-form';

import {
  correctionWarning,
  expectedRefusal,
  i18n,
  indexItems,
  type Mismatch,
  normaliseExpected,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  NUMBER_LABELS,
  type NumberKind,
  type ShipmentEdit,
  shipmentEditSchema,
  type ShipmentFields,
  type Understood,
} from '@stowshot/data';

import {
  Editor,
  type EditorControls,
  useDraftForm,
  useDraftState,
} from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useAllSteps, useTagItems } from '@app/data';
import { FillNote } from '@app/features/reading/components/FillNote';
import { MendedNumber } from '@app/features/reading/components/MendedNumber';
import { ScanFromPhoto } from '@app/features/reading/components/ScanFromPhoto';
import {
  numberField,
  useScanFromPhoto,
} from '@app/features/reading/hooks/useScanFromPhoto';
import { useEnterKey } from '@app/hooks/useEnterKey';
import { useServerForm } from '@app/hooks/useServerForm';
import { numberVerdict } from '@app/utils/numberVerdict';

import { ExpectedValues } from './ExpectedValues';
import { FilingFields } from './FilingFields';
import { MasterChoice } from './MasterChoice';
import { UsedWarning } from './UsedWarning';

const schema = shipmentEditSchema.required({ reference: true });
type Fields = ShipmentFields & ShipmentEdit;

const TEXT_FIELDS = [
  'reference' as const,
  ...NUMBER_KINDS.map(kind => NUMBER_FIELDS[kind]),
];

interface ShipmentFormProps extends Understood {
  title: string;
  /** Absent for a new shipment. */
  shipmentId?: string;
  /** Read once, so that a colleague's change cannot overwrite what is being typed. */
  initial: Required<Pick<ShipmentFields, (typeof TEXT_FIELDS)[number]>> &
    Fields;
  hasPhotos?: boolean;
  /** A photo is kept only if this form is saved, so leaving asks first. */
  holdsPhoto?: boolean;
  mismatches?: readonly Mismatch[];
  onSave: (
    fields: Fields,
    changed: ShipmentEdit,
    seen: ShipmentEdit,
  ) => Promise<void>;
}

export function ShipmentForm({
  title,
  shipmentId,
  initial,
  hasPhotos,
  holdsPhoto = false,
  mismatches = [],
  expectedQuantities,
  onSave,
}: ShipmentFormProps): ReactElement {
  const editor = useRef<EditorControls>(null);
  const [seen] = useDraftState(`seen ${shipmentId}`, initial);
  const steps = useAllSteps();
  const items = useTagItems();
  const tidied = <Edit extends ShipmentEdit>(edit: Edit): Edit =>
    edit.expected
      ? { ...edit, expected: normaliseExpected(edit.expected, items) }
      : edit;
  const form = useServerForm({
    schema,
    mode: 'onChange',
    defaultValues: seen,
    send: (fields, changed) => onSave(tidied(fields), tidied(changed), seen),
  });
  useDraftForm(`fields ${shipmentId}`, form);
  const { control, formState } = form;
  const { isDirty, isSubmitted, touchedFields, errors } = formState;
  const typed = useWatch({ control });
  const expected = useWatch({ control, name: 'expected' }) ?? [];
  const setExpected = (values: Fields['expected']): void =>
    form.setValue('expected', values, {
      shouldDirty: true,
      shouldValidate: true,
    });

  function chooseMaster(masterId: string): void {
    form.setValue('masterId', masterId, { shouldDirty: true });
    const own = indexItems(steps.filter(step => step.masterId === masterId));
    setExpected(expected.filter(({ tagItemId }) => own.has(tagItemId)));
  }

  // While a new shipment is being saved, the check for a used reference would find that very shipment.
  const isNewReference =
    !formState.isSubmitting &&
    !formState.isSubmitSuccessful &&
    (!shipmentId || typed.reference !== seen.reference);
  const textOf = (kind: NumberKind): string => typed[NUMBER_FIELDS[kind]] ?? '';
  const verdicts = NUMBER_KINDS.map(kind =>
    numberVerdict(
      kind,
      textOf(kind),
      isSubmitted || !!touchedFields[NUMBER_FIELDS[kind]],
    ),
  );

  const setNumber = (kind: NumberKind, value: string): void =>
    form.setValue(NUMBER_FIELDS[kind], value, {
      shouldDirty: true,
      shouldTouch: true,
    });
  const scan = useScanFromPhoto({
    getValue: kind => form.getValues(NUMBER_FIELDS[kind]) ?? '',
    setValue: setNumber,
  });

  const enterIn = useEnterKey({
    ids: TEXT_FIELDS,
    valueOf: name => form.getValues(name) ?? '',
    focus: name => form.setFocus(name),
    onEnd: () => editor.current?.save(),
  });

  return (
    <Editor
      ref={editor}
      title={title}
      dirty={isDirty || holdsPhoto}
      canSave={
        !errors.reference &&
        verdicts.every(({ error }) => !error) &&
        !expectedRefusal(seen.expected ?? [], expected, items)
      }
      onSave={form.submit}
    >
      <Group form>
        <View>
          <FormField
            control={control}
            name="reference"
            label={i18n.t('Reference')}
            required
            hint={i18n.t('Your order or job number')}
            autoFocus={!initial.reference}
            autoCorrect={false}
            {...enterIn('reference')}
          />
          {isNewReference && (
            <UsedWarning
              of="reference"
              text={typed.reference ?? ''}
              shipmentId={shipmentId}
            />
          )}
        </View>
      </Group>
      <MasterChoice
        masterId={typed.masterId}
        settled={hasPhotos}
        onChoose={chooseMaster}
      />
      <Group
        form
        label={i18n.t({
          id: 'Numbers [of a container, booking and seal]',
          message: 'Numbers',
        })}
        footer={i18n.t(
          'You can leave these empty. They fill in when you tag the photos.',
        )}
      >
        <ScanFromPhoto scan={scan} />
        {NUMBER_KINDS.map((kind, index) => (
          <View key={kind}>
            <FormField
              control={control}
              name={NUMBER_FIELDS[kind]}
              label={NUMBER_LABELS[kind]()}
              mono
              autoCapitalize="characters"
              {...enterIn(NUMBER_FIELDS[kind])}
              {...verdicts[index]}
              warning={correctionWarning(mismatches, kind)}
            />
            <MendedNumber
              kind={kind}
              text={textOf(kind)}
              onUse={mended => setNumber(kind, mended)}
            />
            {kind === 'seal' && (
              <UsedWarning
                of="seal"
                text={textOf(kind)}
                shipmentId={shipmentId}
              />
            )}
            <FillNote
              fills={scan.fills}
              field={numberField(kind)}
              value={textOf(kind)}
              image={scan.picture}
            />
          </View>
        ))}
      </Group>
      <FilingFields
        seen={seen}
        values={typed}
        onChange={(field, value) =>
          form.setValue(field, value, { shouldDirty: true })
        }
      />
      <ExpectedValues
        shipment={{ expectedQuantities }}
        masterId={typed.masterId}
        expected={expected}
        mismatches={mismatches}
        refusalAt={index => errors.expected?.[index]?.value?.message}
        onChange={setExpected}
      />
    </Editor>
  );
}
