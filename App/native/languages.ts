import { I18nManager, Platform, Settings } from 'react-native';

import type { Languages } from '@app/device';

/** Each includes a language that was chosen for Stowshot alone, and is read as the app starts. */
function preferred(): string[] {
  if (Platform.OS === 'ios')
    return (Settings.get('AppleLanguages') as string[] | undefined) ?? [];
  const { localeIdentifier } = I18nManager.getConstants();
  return localeIdentifier ? [localeIdentifier] : [];
}

export const languages: Languages = { preferred };
