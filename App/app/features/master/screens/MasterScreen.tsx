import type { ReactElement } from 'react';

import { LIMITS, type Step } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { ReorderList } from '@app/components/ReorderList';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { useOnline } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import { takesInput } from '@app/features/tagging/formItems';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';

import { useStepOrder } from '../hooks/useStepOrder';

const TITLE = 'Step/Tag Master';

function describeTags({ items }: Step): string {
  const labels = items
    .filter(takesInput)
    .map(({ label, required }) => (required ? `${label} (required)` : label));
  return labels.join(', ') || 'Photos only';
}

export function MasterScreen({
  navigation,
}: ScreenProps<'Master'>): ReactElement {
  const online = useOnline();
  const onDesk = useWidthClass() === 'desk';
  const { steps, move } = useStepOrder();
  const addStep = {
    label: 'Add step',
    icon: 'plus',
    onPress: () => navigation.navigate('StepEditor', { stepId: 'new' }),
  } as const;

  const list = (
    <Group
      label="Steps"
      footer="Operators photograph these steps in this order. Changes apply to drafts and new shipments; a submitted shipment keeps the steps it had."
    >
      <ReorderList
        items={steps}
        keyOf={step => step.id}
        labelOf={step => step.name}
        disabled={!online}
        onMove={move}
        renderItem={(step, index) => (
          <Row
            label={`${index + 1}. ${step.name}`}
            detail={describeTags(step)}
            onPress={() =>
              navigation.navigate('StepEditor', { stepId: step.id })
            }
          />
        )}
      />
      <Row
        kind="action"
        {...addStep}
        disabled={!online || steps.length >= LIMITS.stepsPerMaster}
      />
    </Group>
  );
  const noSteps = (
    <EmptyState
      icon="format-list-checks"
      title="No steps yet"
      message="Every photo belongs to a step, so operators need at least one."
      action={addStep}
    />
  );

  return (
    <SettingsPage name="Master">
      <WhenLoaded title={TITLE}>
        {() => (
          <Screen title={TITLE} back={!onDesk}>
            <OfflineNote />
            {steps.length > 0 ? list : noSteps}
          </Screen>
        )}
      </WhenLoaded>
    </SettingsPage>
  );
}
