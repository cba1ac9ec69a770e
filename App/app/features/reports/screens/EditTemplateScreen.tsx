import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { useTemplates } from '@app/data';
import { WithRecord } from '@app/features/settings/components/WithRecord';
import type { ScreenProps } from '@app/navigation/routes';

import { TemplateForm } from '../components/TemplateForm';

export function EditTemplateScreen({
  route,
}: ScreenProps<'EditTemplate'>): ReactElement {
  const templates = useTemplates();
  return (
    <WithRecord
      title={i18n.t('Template')}
      notFound={i18n.t('Template not found')}
      id={route.params.templateId}
      records={templates}
    >
      {template => <TemplateForm template={template} />}
    </WithRecord>
  );
}
