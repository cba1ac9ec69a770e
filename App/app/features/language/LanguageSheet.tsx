import type { ReactElement } from 'react';

import {
  i18n,
  knownLanguage,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';

/** Null is the device's language. One that a later version has added is shown by its code. */
export function nameOfLanguage(code: string | null): string {
  if (code === null) return i18n.t('Same as the device');
  const language = knownLanguage(code);
  return language ? LANGUAGE_NAMES[language] : code;
}

interface LanguageSheetProps<Choice> {
  visible: boolean;
  choices: readonly Choice[];
  value: string | null | undefined;
  onChoose: (language: Choice) => void;
  onClose: () => void;
}

/** What a person can choose from. */
export const OWN_LANGUAGES = [null, ...LANGUAGES];

export function LanguageSheet<Choice extends Language | null>({
  choices,
  value,
  ...sheet
}: LanguageSheetProps<Choice>): ReactElement {
  return (
    <ChoiceSheet
      {...sheet}
      title={i18n.t('Language')}
      choices={choices.map(choice => ({
        value: choice,
        label: nameOfLanguage(choice),
      }))}
      value={choices.find(choice => choice === value)}
    />
  );
}
