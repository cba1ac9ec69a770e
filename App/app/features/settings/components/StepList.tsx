import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  i18n,
  joinWithCommas,
  LIMITS,
  type Master,
  type Step,
} from '@stowshot/data';

import { Group } from '@app/components/Group';
import { ReorderList } from '@app/components/ReorderList';
import { Row } from '@app/components/Row';
import { useHasRole, useOnline } from '@app/data';
import { takesInput } from '@app/features/tagging/formItems';

import { useStepOrder } from '../hooks/useStepOrder';

function describeStep(
  { name, items, minPhotos }: Step,
  index: number,
): { label: string; detail: string } {
  const tags = items
    .filter(takesInput)
    .map(({ label, required }) =>
      required ? i18n.t('{label} (required)', { label }) : label,
    );
  const photos =
    minPhotos > 0
      ? [
          i18n.t('At least {count, plural, one {# photo} other {# photos}}', {
            count: minPhotos,
          }),
        ]
      : [];
  return {
    label: `${index + 1}. ${name}`,
    detail: joinWithCommas([...photos, ...tags]) || i18n.t('Photos only'),
  };
}

/** A master's steps, which an admin can open, put in order and add to. */
export function StepList({ master }: { master: Master }): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const isAdmin = useHasRole('admin');
  const masterId = master.id;
  const { steps, move } = useStepOrder(masterId);
  const label = i18n.t('Steps: {master}', { master: master.name });

  if (!isAdmin)
    return (
      <Group label={label} footer={i18n.t('An admin can change the steps.')}>
        {steps.map((step, index) => (
          <Row key={step.id} {...describeStep(step, index)} />
        ))}
      </Group>
    );

  return (
    <Group
      label={label}
      footer={
        steps.length > 0
          ? i18n.t(
              'Operators photograph these steps in this order. Changes apply to drafts and new shipments; a submitted shipment keeps the steps it had.',
            )
          : i18n.t(
              'No steps yet. Every photo belongs to a step, so operators cannot use this master until it has one.',
            )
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
              {...describeStep(step, index)}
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
        label={i18n.t('Add step')}
        disabled={!online || steps.length >= LIMITS.stepsPerMaster}
        onPress={() =>
          navigation.navigate('StepEditor', { stepId: 'new', masterId })
        }
      />
    </Group>
  );
}
