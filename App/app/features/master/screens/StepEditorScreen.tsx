import type { ReactElement } from 'react';

import { i18n, PROBLEMS } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useAllSteps, useMastersInUse } from '@app/data';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import type { ScreenProps } from '@app/navigation/routes';

import { StepForm } from '../components/StepForm';
import { useMasterBeneath } from '../hooks/useMasterBeneath';

export function StepEditorScreen({
  route,
}: ScreenProps<'StepEditor'>): ReactElement {
  const { stepId } = route.params;
  // Archived steps too: if a colleague deletes this one, what was typed here must not vanish.
  const step = useAllSteps().find(({ id }) => id === stepId);
  const firstId = useMastersInUse()[0]?.id;
  const masterId = step?.masterId ?? route.params.masterId ?? firstId;
  // On a first sync the steps can arrive before the masters, and until then it is not known which is the first.
  useMasterBeneath(firstId && masterId !== firstId ? masterId : undefined);

  return (
    <WhenLoaded title={i18n.t({ id: 'Step [of a job]', message: 'Step' })}>
      {() =>
        step || stepId === 'new' ? (
          <StepForm key={stepId} step={step} masterId={masterId} />
        ) : (
          <Screen title={i18n.t({ id: 'Step [of a job]', message: 'Step' })}>
            <EmptyState
              icon="magnify"
              title={PROBLEMS.not_found.message()}
              message={i18n.t('Go back to see the steps that there are.')}
            />
          </Screen>
        )
      }
    </WhenLoaded>
  );
}
