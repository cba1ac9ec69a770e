import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  i18n,
  type Language,
  LANGUAGE_NAMES,
  LANGUAGES,
  matchLanguage,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { deviceLanguageChosen, selectDeviceLanguage } from '@app/data';
import { useDevice } from '@app/device';
import { everywhere, useStoreDispatch, useStoreSelector } from '@app/redux';

import { LanguageSheet } from './LanguageSheet';

/** For screens where nobody is signed in. The choice also serves whoever has no language of their own. */
export function DeviceLanguageButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const { languages } = useDevice();
  const language = useStoreSelector(state =>
    selectDeviceLanguage(state, languages),
  );
  const [open, setOpen] = useState(false);
  const name = LANGUAGE_NAMES[language];

  function choose(chosen: Language): void {
    // Choosing the language of the device's settings follows them again.
    const isDefault = chosen === matchLanguage(languages.preferred());
    dispatch(everywhere(deviceLanguageChosen(isDefault ? null : chosen)));
  }

  return (
    <>
      <Button
        kind="plain"
        icon="translate"
        label={name}
        accessibilityLabel={i18n.t('Language: {name}', { name })}
        onPress={() => setOpen(true)}
        style={style}
      />
      <LanguageSheet
        visible={open}
        choices={LANGUAGES}
        value={language}
        onChoose={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
