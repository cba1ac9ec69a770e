import type { ReactElement } from 'react';

import { Badge } from '@app/components/Badge';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { useOnline, useTemplates } from '@app/data';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';

import { ABOUT_TEMPLATES, describeLayout } from '../describe';

const TITLE = 'Report templates';

export function TemplatesScreen({
  navigation,
}: ScreenProps<'Templates'>): ReactElement {
  const online = useOnline();
  const onDesk = useWidthClass() === 'desk';
  const templates = useTemplates();
  const add = {
    label: 'New template',
    icon: 'plus',
    onPress: () => navigation.navigate('NewTemplate'),
  } as const;

  const content =
    templates.length === 0 ? (
      <EmptyState
        icon="view-grid-outline"
        title="No templates yet"
        message={ABOUT_TEMPLATES}
        action={add}
      />
    ) : (
      <Group
        footer={`${ABOUT_TEMPLATES} Changing one leaves earlier reports as they are.`}
      >
        {templates.map(template => (
          <Row
            key={template.id}
            label={template.name}
            detail={describeLayout(template)}
            badge={
              template.runOnSubmit && <Badge tone="accent" label="On Submit" />
            }
            onPress={() =>
              navigation.navigate('EditTemplate', { templateId: template.id })
            }
          />
        ))}
        <Row kind="action" {...add} disabled={!online} />
      </Group>
    );

  return (
    <SettingsPage screen="Templates">
      <WhenLoaded title={TITLE}>
        {() => (
          <Screen title={TITLE} back={!onDesk}>
            <OfflineNote />
            {content}
          </Screen>
        )}
      </WhenLoaded>
    </SettingsPage>
  );
}
