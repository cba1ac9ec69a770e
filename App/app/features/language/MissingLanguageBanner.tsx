import type { ReactElement } from 'react';

import { i18n, LANGUAGE_NAMES } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useMissingLanguage } from '@app/language';

/** Stands wherever a language is chosen, and says why the screens are in English all the same. */
export function MissingLanguageBanner({
  inset,
}: {
  inset?: boolean;
}): ReactElement | null {
  const missing = useMissingLanguage();
  if (!missing) return null;
  return (
    <Banner
      inset={inset}
      tone="waiting"
      message={i18n.t(
        '{language} could not be downloaded. Stowshot keeps trying, and is in English meanwhile.',
        { language: LANGUAGE_NAMES[missing] },
      )}
    />
  );
}
