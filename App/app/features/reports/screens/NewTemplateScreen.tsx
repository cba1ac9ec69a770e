import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';

import { TemplateForm } from '../components/TemplateForm';

export function NewTemplateScreen(): ReactElement {
  return (
    <WhenLoaded title={i18n.t('New template')}>
      {() => <TemplateForm />}
    </WhenLoaded>
  );
}
