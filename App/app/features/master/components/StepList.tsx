import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countOf, LIMITS, type Step } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { ReorderList } from '@app/components/ReorderList';
import { Row } from '@app/components/Row';
import { useOnline } from '@app/data';
import { takesInput } from '@app/features/tagging/formItems';

import { useStepOrder } from '../hooks/useStepOrder';

function describeStep({ items, minPhotos }: Step): string {
  const tags = items
    .filter(takesInput)
    .map(({ label, required }) => (required ? `${label} (required)` : label));
  const photos =
    minPhotos > 0 ? [`At least ${countOf(minPhotos, 'photo')}`] : [];
  return [...photos, ...tags].join(', ') || 'Photos only';
}

interface StepListProps {
  masterId: string;
  label?: string;
}

/** A master's steps, to open, put in order and add to. */
export function StepList({
  masterId,
  label = 'Steps',
}: StepListProps): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const { steps, move } = useStepOrder(masterId);

  return (
    <Group
      label={label}
      footer={
        steps.length > 0
          ? 'Operators photograph these steps in this order. Changes apply to drafts and new shipments; a submitted shipment keeps the steps it had.'
          : 'No steps yet. Every photo belongs to a step, so operators need at least one.'
      }
    >
      {steps.length > 0 && (
        <ReorderList
          items={steps}
          keyOf={step => step.id}
          labelOf={step => step.name}
          disabled={!online}
          onMove={move}
          renderItem={(step, index) => (
            <Row
              label={`${index + 1}. ${step.name}`}
              detail={describeStep(step)}
              onPress={() =>
                navigation.navigate('StepEditor', { stepId: step.id })
              }
            />
          )}
        />
      )}
      <Row
        kind="action"
        icon="plus"
        label="Add step"
        disabled={!online || steps.length >= LIMITS.stepsPerMaster}
        onPress={() =>
          navigation.navigate('StepEditor', { stepId: 'new', masterId })
        }
      />
    </Group>
  );
}
