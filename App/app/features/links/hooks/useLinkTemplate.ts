import {
  type ReportTemplate,
  type Shipment,
  templateForSubmit,
} from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';
import { useShipmentSteps, useTemplates } from '@app/data';

/** The template that the sender has chosen for a new link or, until then, `firstId` or the one that runs on Submit. */
export function useLinkTemplate(
  shipment: Shipment,
  firstId?: string,
): [ReportTemplate | undefined, choose: (templateId: string | null) => void] {
  const templates = useTemplates();
  const steps = useShipmentSteps(shipment);
  const [chosenId, choose] = useDraftState<string | null | undefined>(
    'template',
    firstId,
  );
  const onSubmit = templates.filter(({ runOnSubmit }) => runOnSubmit);
  const template =
    chosenId === undefined
      ? templateForSubmit(onSubmit, steps)
      : templates.find(({ id }) => id === chosenId);
  return [template, choose];
}
