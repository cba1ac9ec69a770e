import { type ReactElement, type ReactNode, useState } from 'react';

import { i18n, type Language } from '@stowshot/data';

import { Row } from '@app/components/Row';

import { LanguageSheet, nameOfLanguage } from './LanguageSheet';

interface LanguageRowProps<Choice> {
  choices: readonly Choice[];
  value: string | null | undefined;
  onChange: (language: Choice) => void;
  leading?: ReactNode;
}

/** Shows a language, and opens a sheet of them all. It cannot stand inside another sheet. */
export function LanguageRow<Choice extends Language | null>({
  choices,
  value,
  onChange,
  leading,
}: LanguageRowProps<Choice>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        leading={leading}
        label={i18n.t('Language')}
        value={value === undefined ? undefined : nameOfLanguage(value)}
        onPress={() => setOpen(true)}
      />
      <LanguageSheet
        visible={open}
        choices={choices}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
