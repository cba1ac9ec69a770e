import type { ReactElement } from 'react';

import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';

import { TemplateForm } from '../components/TemplateForm';

export function NewTemplateScreen(): ReactElement {
  return <WhenLoaded title="New template">{() => <TemplateForm />}</WhenLoaded>;
}
