import { type ReactElement, useEffect } from 'react';

import { i18n, matchLanguage } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { UiProvider } from '@app/components/UiProvider';
import { speak, useLanguage } from '@app/language';

import { languages } from '../languages';

export function InsecureNotice(): ReactElement {
  useLanguage();
  useEffect(
    () => void speak(matchLanguage(languages.preferred()), languages),
    [],
  );
  return (
    <UiProvider>
      <EmptyState
        icon="lock-outline"
        tone="waiting"
        title={i18n.t('Stowshot needs HTTPS')}
        message={i18n.t(
          'Browsers allow the camera and safe storage of photos only at an https:// address or on localhost. Ask your administrator for the secure address.',
        )}
      />
    </UiProvider>
  );
}
