import type { ReactElement } from 'react';

import { i18n, joinSentences } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Button } from '@app/components/Button';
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

export function TemplatesScreen({
  navigation,
}: ScreenProps<'Templates'>): ReactElement {
  const online = useOnline();
  const onDesk = useWidthClass() === 'desk';
  const templates = useTemplates();
  const title = i18n.t('Report templates');
  const add = {
    label: i18n.t('New template'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewTemplate'),
  } as const;

  const content =
    templates.length === 0 ? (
      <EmptyState
        icon="view-grid-outline"
        title={i18n.t('No templates yet')}
        message={ABOUT_TEMPLATES()}
        action={add}
      />
    ) : (
      <Group
        footer={joinSentences([
          ABOUT_TEMPLATES(),
          i18n.t({
            id: 'Changing one leaves earlier reports as they are. [one template]',
            message: 'Changing one leaves earlier reports as they are.',
          }),
        ])}
      >
        {templates.map(template => (
          <Row
            key={template.id}
            label={template.name}
            detail={describeLayout(template)}
            badge={
              template.runOnSubmit && (
                <Badge
                  tone="accent"
                  label={i18n.t({
                    id: 'On Submit [when a report is made]',
                    message: 'On Submit',
                  })}
                />
              )
            }
            onPress={() =>
              navigation.navigate('EditTemplate', { templateId: template.id })
            }
          />
        ))}
      </Group>
    );

  return (
    <SettingsPage screen="Templates">
      <WhenLoaded title={title}>
        {() => (
          <Screen
            title={title}
            back={!onDesk}
            actions={
              templates.length > 0 && (
                <Button
                  {...add}
                  label={i18n.t({
                    id: 'New [adds a template]',
                    message: 'New',
                  })}
                  accessibilityLabel={add.label}
                  disabled={!online}
                />
              )
            }
          >
            <OfflineNote />
            {content}
          </Screen>
        )}
      </WhenLoaded>
    </SettingsPage>
  );
}
