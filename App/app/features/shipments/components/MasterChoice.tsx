import { type ReactElement, useState } from 'react';

import { currentSteps, i18n } from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  useAllSteps,
  useDefaultMasterId,
  useMasterName,
  useMastersOnOffer,
} from '@app/data';

interface MasterChoiceProps {
  /** Until one is chosen, it is the default one. */
  masterId: string | undefined;
  /** Photos have been taken under this master's steps. */
  settled?: boolean;
  onChoose: (masterId: string) => void;
}

/** Which master a shipment follows. Where no other has a step, nobody is asked. */
export function MasterChoice({
  masterId,
  settled,
  onChoose,
}: MasterChoiceProps): ReactElement | null {
  const masters = useMastersOnOffer();
  const defaultId = useDefaultMasterId();
  const steps = useAllSteps();
  const chosenId = masterId ?? defaultId ?? '';
  const chosenName = useMasterName()(chosenId);
  const [choosing, setChoosing] = useState(false);
  if (!chosenName || masters.every(({ id }) => id === chosenId)) return null;

  const label = i18n.t('Kind of job');
  return (
    <>
      <Group
        footer={
          settled
            ? i18n.t('This cannot change once there are photos.')
            : undefined
        }
      >
        <Row
          label={label}
          value={chosenName}
          onPress={settled ? undefined : () => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        visible={choosing}
        title={label}
        choices={masters.map(({ id, name }) => ({
          value: id,
          label: name,
          detail: i18n.t('{count, plural, one {# step} other {# steps}}', {
            count: currentSteps(steps, id).length,
          }),
        }))}
        value={chosenId}
        onChoose={onChoose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
