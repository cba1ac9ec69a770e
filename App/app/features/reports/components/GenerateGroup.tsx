import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n, type ReportTemplate, type Shipment } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  useHasRole,
  useOnline,
  useRecordsLoaded,
  useTemplates,
} from '@app/data';

import { ABOUT_TEMPLATES, describeLayout } from '../describe';
import { GenerateSheet } from './GenerateSheet';

function NoTemplates(): ReactElement {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <EmptyState
      icon="view-grid-outline"
      title={i18n.t('Create a template in Settings')}
      message={
        isAdmin
          ? ABOUT_TEMPLATES()
          : i18n.t('Every report needs one. Ask an admin to create it.')
      }
      action={
        isAdmin
          ? {
              label: i18n.t('New template'),
              icon: 'plus',
              onPress: () => navigation.navigate('NewTemplate'),
            }
          : undefined
      }
    />
  );
}

/** The templates, each with its Generate button, for those who may generate. Without a shipment, it asks for one. */
export function GenerateGroup({
  shipment,
}: {
  shipment?: Shipment;
}): ReactElement | null {
  const online = useOnline();
  const loaded = useRecordsLoaded();
  const mayGenerate = useHasRole('operator');
  const templates = useTemplates();
  const [chosen, setChosen] = useState<ReportTemplate>();

  if (!mayGenerate || !loaded) return null;
  if (templates.length === 0) return <NoTemplates />;
  return (
    <>
      <Group label={i18n.t('Templates')}>
        {templates.map(template => (
          <Row
            key={template.id}
            label={template.name}
            detail={describeLayout(template)}
            trailing={
              <Button
                kind="secondary"
                label={i18n.t('Generate')}
                accessibilityLabel={i18n.t('Generate {templateName}', {
                  templateName: template.name,
                })}
                disabled={!online}
                onPress={() => setChosen(template)}
              />
            }
          />
        ))}
      </Group>
      {chosen && (
        <GenerateSheet
          template={chosen}
          shipment={shipment}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
