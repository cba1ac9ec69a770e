import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isEqual } from 'es-toolkit';

import {
  asExpected,
  columnsOfStep,
  correctionWarning,
  expectedTag,
  type ExpectedValue,
  i18n,
  indexColumns,
  isKnownKind,
  LIMITS,
  type Mismatch,
  type ReportColumn,
  type TagValue,
  titledLabel,
  type Understood,
  writeAmount,
  writeQuantity,
} from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { useAllSteps, useMasterSteps } from '@app/data';
import { partsOf } from '@app/features/tagKinds/table';
import { space } from '@app/theme';

interface ExpectedFieldProps {
  shipment: Understood;
  column: ReportColumn;
  value: string;
  refusal: string | undefined;
  warning: string | null;
  onChange: (value: string) => void;
  onRemove: () => void;
}

function ExpectedField({
  shipment,
  column,
  value,
  refusal,
  warning,
  onChange,
  onRemove,
}: ExpectedFieldProps): ReactElement {
  const { step } = column;
  const item = asExpected(column.item);
  const { Control } = partsOf(item.kind);
  const label = titledLabel(step, item);

  /**
   * An expected value is sent as text alone. So if the person picks the less likely meaning of 28.310, it is rewritten
   * in a form that has only that meaning.
   */
  function change({ value: text, quantity }: TagValue): void {
    const usual = expectedTag(shipment, item, text).quantity;
    if (!quantity || isEqual(quantity, usual)) onChange(text);
    else if (quantity.unit === usual?.unit)
      onChange(writeAmount(quantity.amount));
    else onChange(writeQuantity(quantity));
  }

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="groupLabel" color="muted" style={styles.step}>
          {step.name}
        </Text>
        <IconButton
          icon="close"
          label={i18n.t('Do not expect {tagLabel}', { tagLabel: label })}
          onPress={onRemove}
        />
      </View>
      <Control
        item={{ ...item, label, required: false }}
        tag={expectedTag(shipment, item, value)}
        refusal={refusal}
        onChange={change}
        onFocus={() => undefined}
        input={{}}
      />
      {column.archived && (
        <InlineMessage
          tone="waiting"
          message={i18n.t(
            'This tag has been deleted, so nobody is asked to record it.',
          )}
        />
      )}
      {warning !== null && <InlineMessage tone="waiting" message={warning} />}
    </View>
  );
}

interface ExpectedValuesProps {
  /** As it is stored. */
  shipment: Understood;
  /** Until one is chosen, it is the first in use. */
  masterId: string | undefined;
  expected: readonly ExpectedValue[];
  mismatches: readonly Mismatch[];
  /** Why the value at this place cannot be saved. */
  refusalAt: (index: number) => string | undefined;
  onChange: (expected: ExpectedValue[]) => void;
}

/** What the order says that tags should hold. Until somebody uses it, it is one row. */
export function ExpectedValues({
  shipment,
  masterId,
  expected,
  mismatches,
  refusalAt,
  onChange,
}: ExpectedValuesProps): ReactElement {
  const allSteps = useAllSteps();
  const masterSteps = useMasterSteps(masterId);
  const [choosing, setChoosing] = useState(false);
  const columns = indexColumns(allSteps);
  const onOffer = masterSteps
    .flatMap(columnsOfStep)
    .filter(
      ({ item, archived }) =>
        !archived &&
        isKnownKind(item.kind) &&
        !expected.some(({ tagItemId }) => tagItemId === item.id),
    );

  return (
    <>
      {expected.length > 0 && (
        <Group
          form
          label={i18n.t('Expected values')}
          footer={i18n.t(
            'Whoever records another value is stopped and warned. These never fill a tag.',
          )}
        >
          {expected.map((own, index) => {
            const column = columns.get(own.tagItemId);
            return (
              column && (
                <ExpectedField
                  key={own.tagItemId}
                  shipment={shipment}
                  column={column}
                  value={own.value}
                  refusal={refusalAt(index)}
                  warning={correctionWarning(mismatches, own.tagItemId)}
                  onChange={value =>
                    onChange(
                      expected.map(each =>
                        each === own ? { ...own, value } : each,
                      ),
                    )
                  }
                  onRemove={() =>
                    onChange(expected.filter(each => each !== own))
                  }
                />
              )
            );
          })}
        </Group>
      )}
      {onOffer.length > 0 && expected.length < LIMITS.expectedValues && (
        <Group>
          <Row
            kind="action"
            icon="plus"
            label={i18n.t('Expect a value')}
            onPress={() => setChoosing(true)}
          />
        </Group>
      )}
      <ChoiceSheet
        visible={choosing}
        title={i18n.t('Expect a value')}
        choices={onOffer.map(({ step, item }) => ({
          value: item.id,
          label: titledLabel(step, item),
          detail: step.name,
          icon: partsOf(item.kind).icon,
        }))}
        onChoose={tagItemId =>
          onChange([...expected, { tagItemId, value: '' }])
        }
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -space.sm,
    marginRight: -space.md,
  },
  step: { flex: 1 },
});
