import type { ReactElement } from 'react';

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
      title="Template"
      notFound="Template not found"
      id={route.params.templateId}
      records={templates}
    >
      {template => <TemplateForm template={template} />}
    </WithRecord>
  );
}
