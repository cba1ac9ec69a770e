import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@app/components/Confirm';
import { NoticeHost } from '@app/components/Notice';
import { darkTheme, lightTheme } from '@app/theme';

/** All that the shared components need above them: the theme, safe areas, gestures, questions and notices. */
export function UiProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={dark ? darkTheme : lightTheme}>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <ConfirmProvider>{children}</ConfirmProvider>
          <NoticeHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
