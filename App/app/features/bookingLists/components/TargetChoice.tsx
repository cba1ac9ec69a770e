import { type ReactElement, useState } from 'react';

import {
  groupContainerNumber,
  i18n,
  type PlannedRow,
  type RowTarget,
  statusLabel,
} from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { type Choice, ChoiceSheet } from '@app/components/ChoiceSheet';
import { InlineMessage } from '@app/components/InlineMessage';

import type { ListWords } from '../hooks/useListWords';

function choiceOf(
  { shipment }: RowTarget,
  { textOf }: ListWords,
): Choice<string | null> {
  if (!shipment)
    return { value: null, label: i18n.t('A new shipment'), icon: 'plus' };
  const { id, reference, containerNo, siteId } = shipment;
  const facts = [
    containerNo && groupContainerNumber(containerNo),
    ...(['bookingNo', 'sealNo', 'customerId', 'siteId', 'dueAt'] as const).map(
      field => shipment[field] && textOf(field, shipment[field], siteId),
    ),
    statusLabel(shipment.status),
    i18n.t('{count, plural, one {# photo} other {# photos}}', {
      count: shipment.photoCount,
    }),
  ];
  return {
    value: id,
    label: reference,
    detail: facts.filter(Boolean).join(' · '),
  };
}

function labelOf(target: RowTarget | undefined): string {
  if (!target) return i18n.t('Choose its shipment');
  return target.shipment
    ? i18n.t('An existing shipment')
    : i18n.t('A new shipment');
}

interface TargetChoiceProps {
  row: PlannedRow;
  target: RowTarget | undefined;
  words: ListWords;
  onChoose: (shipmentId: string | null) => void;
}

/** For a row that could stand for several shipments, or for a new one. */
export function TargetChoice({
  row,
  target,
  words,
  onChoose,
}: TargetChoiceProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const question = i18n.t('Which shipment is row {row}?', { row: row.row });
  return (
    <>
      {!target && (
        <InlineMessage
          tone="waiting"
          message={
            row.targets.length > 2
              ? i18n.t('This row fits several shipments.')
              : i18n.t('This row may correct a shipment, or be a new one.')
          }
        />
      )}
      <ChipGroup label={question}>
        <Chip
          label={labelOf(target)}
          trailingIcon="chevron-down"
          onPress={() => setChoosing(true)}
        />
      </ChipGroup>
      {choosing && (
        <ChoiceSheet
          visible
          title={question}
          choices={row.targets.map(each => choiceOf(each, words))}
          value={target && (target.shipment?.id ?? null)}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
