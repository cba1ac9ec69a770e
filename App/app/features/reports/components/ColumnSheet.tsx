import type { ReactElement } from 'react';

import { columnsOfStep, currentSteps, i18n, LIMITS } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { ChoiceRow } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import { useAllSteps, useMastersInUse } from '@app/data';

import { useFullStepName } from '../hooks/useFullStepName';

interface ColumnSheetProps {
  visible: boolean;
  chosenIds: readonly string[];
  onToggle: (itemId: string) => void;
  onClose: () => void;
}

/** Every tag of the masters in use, by step, to tick as a column. */
export function ColumnSheet({
  visible,
  chosenIds,
  onToggle,
  onClose,
}: ColumnSheetProps): ReactElement {
  const allSteps = useAllSteps();
  const fullNameOf = useFullStepName();
  const steps = useMastersInUse()
    .flatMap(({ id }) => currentSteps(allSteps, id))
    .map(step => ({
      step,
      columns: columnsOfStep(step).filter(column => !column.archived),
    }))
    .filter(({ columns }) => columns.length > 0);
  const isFull = chosenIds.length >= LIMITS.reportColumns;

  const footer = (
    <>
      <Text variant="caption" color="muted" centered aria-live="polite">
        {i18n.t(
          {
            id: '{count} of at most {most} chosen [columns]',
            message: '{count} of at most {most} chosen',
          },
          { count: chosenIds.length, most: LIMITS.reportColumns },
        )}
      </Text>
      <Button label={i18n.t('Done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      visible={visible}
      title={i18n.t('Choose columns')}
      footer={footer}
      onClose={onClose}
    >
      {steps.map(({ step, columns }) => (
        <Group key={step.id} label={fullNameOf(step)}>
          {columns.map(({ item, title }) => (
            <ChoiceRow
              key={item.id}
              multiple
              label={item.label}
              detail={title?.label}
              selected={chosenIds.includes(item.id)}
              disabled={isFull && !chosenIds.includes(item.id)}
              onPress={() => onToggle(item.id)}
            />
          ))}
        </Group>
      ))}
      {steps.length === 0 && (
        <EmptyState
          icon="view-grid-outline"
          title={i18n.t('No tags to choose from')}
          message={i18n.t('Add tags to a step in the Step/Tag Master first.')}
        />
      )}
    </Sheet>
  );
}
