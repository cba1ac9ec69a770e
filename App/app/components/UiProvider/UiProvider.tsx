import { StatusBar, useColorScheme } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@app/components/Confirm';
import { darkTheme, lightTheme } from '@app/theme';

/** All that the shared components need above them: the theme, safe areas and somewhere to ask questions. */
export function UiProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dark = useColorScheme() === 'dark';
  return (
    <SafeAreaProvider>
      <PaperProvider theme={dark ? darkTheme : lightTheme}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <ConfirmProvider>{children}</ConfirmProvider>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
