import { View } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Decorator, Preview } from '@storybook/react-native-web-vite';
import type { PropsWithChildren, ReactElement } from 'react';

import { UiProvider } from '@app/components/UiProvider';
import { makeStyles, space } from '@app/theme';

import { NoticeHost } from '../web/NoticeHost';
import { stylePage } from '../web/page/stylePage';

stylePage();

const Stack = createNativeStackNavigator();

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    flex: 1,
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.background,
  },
}));

function Stage({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().stage}>{children}</View>;
}

/** Gives a story what a screen has above it. It follows the system's light or dark setting, as the app does. */
const asScreen: Decorator = Story => (
  <div style={{ display: 'flex', height: '100vh' }}>
    <UiProvider>
      <NoticeHost>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Story">
              {() => (
                <Stage>
                  <Story />
                </Stage>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </NoticeHost>
    </UiProvider>
  </div>
);

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  decorators: [asScreen],
};

export default preview;
