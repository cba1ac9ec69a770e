import { type ReactElement, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useTemplates } from '@app/data';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import type { ScreenProps } from '@app/navigation/routes';

import { TemplateForm } from '../components/TemplateForm';

export function EditTemplateScreen({
  route,
}: ScreenProps<'EditTemplate'>): ReactElement {
  const stored = useTemplates().find(
    ({ id }) => id === route.params.templateId,
  );
  // Outlives the record: if a colleague deletes it, what was typed here must not vanish.
  const [template, setTemplate] = useState(stored);
  if (stored && stored !== template) setTemplate(stored);

  return (
    <WhenLoaded title="Template">
      {() =>
        template ? (
          <TemplateForm key={template.id} template={template} />
        ) : (
          <Screen title="Template">
            <EmptyState
              icon="magnify"
              title="Template not found"
              message="It may have been deleted. Go back to see the others."
            />
          </Screen>
        )
      }
    </WhenLoaded>
  );
}
