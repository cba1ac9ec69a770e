import { type ReactElement, useState } from 'react';

import { countOf, currentSteps } from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  useAllSteps,
  useDefaultMasterId,
  useMasterName,
  useMastersOnOffer,
} from '@app/data';

const LABEL = 'Kind of job';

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

  return (
    <>
      <Group
        footer={
          settled ? 'This cannot change once there are photos.' : undefined
        }
      >
        <Row
          label={LABEL}
          value={chosenName}
          onPress={settled ? undefined : () => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        visible={choosing}
        title={LABEL}
        choices={masters.map(({ id, name }) => ({
          value: id,
          label: name,
          detail: countOf(currentSteps(steps, id).length, 'step'),
        }))}
        value={chosenId}
        onChoose={onChoose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
