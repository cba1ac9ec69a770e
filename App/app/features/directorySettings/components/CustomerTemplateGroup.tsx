import { type ReactElement, useState } from 'react';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import {
  useBackend,
  useOnline,
  useOrganisation,
  useTemplates,
} from '@app/data';
import { describeLayout } from '@app/features/reports/describe';

const LABEL = 'Report for customers';

/** The one template whose reports customers get. A choice is saved at once. */
export function CustomerTemplateGroup(): ReactElement {
  const backend = useBackend();
  const online = useOnline();
  const templates = useTemplates();
  const chosenId = useOrganisation()?.customerTemplateId;
  const chosen = templates.find(({ id }) => id === chosenId);
  const [choosing, setChoosing] = useState(false);

  async function choose(customerTemplateId: string | null): Promise<void> {
    await backend.call('updateOrganisation', { customerTemplateId });
    notify('Report for customers saved');
  }

  return (
    <>
      <Group
        footer={
          chosen
            ? 'Customers get the current reports of this template, and no others.'
            : 'Customers get no reports until you choose one of your report templates.'
        }
      >
        <Row
          label={LABEL}
          value={chosen?.name ?? 'None'}
          disabled={!online}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        visible={choosing}
        title={LABEL}
        value={chosen?.id ?? null}
        choices={[
          {
            value: null,
            label: 'None',
            detail: 'They see only photos and tags',
          },
          ...templates.map(template => ({
            value: template.id,
            label: template.name,
            detail: describeLayout(template),
          })),
        ]}
        onChoose={id => void choose(id).catch(notifyOfError)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
