import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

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

/** The one template whose reports customers get. A choice is saved at once. */
export function CustomerTemplateGroup(): ReactElement {
  const backend = useBackend();
  const online = useOnline();
  const templates = useTemplates();
  const chosenId = useOrganisation()?.customerTemplateId;
  const chosen = templates.find(({ id }) => id === chosenId);
  const [choosing, setChoosing] = useState(false);
  const label = i18n.t('Report for customers');

  async function choose(customerTemplateId: string | null): Promise<void> {
    await backend.call('updateOrganisation', { customerTemplateId });
    notify(i18n.t('Report for customers saved'));
  }

  return (
    <>
      <Group
        footer={
          chosen
            ? i18n.t(
                'Customers get the current reports of this template, and no others.',
              )
            : i18n.t(
                'Customers get no reports until you choose one of your report templates.',
              )
        }
      >
        <Row
          label={label}
          value={
            chosen?.name ??
            i18n.t({ id: 'None [no template]', message: 'None' })
          }
          disabled={!online}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <ChoiceSheet
        visible={choosing}
        title={label}
        value={chosen?.id ?? null}
        choices={[
          {
            value: null,
            label: i18n.t({ id: 'None [no template]', message: 'None' }),
            detail: i18n.t('They see only photos and tags'),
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
