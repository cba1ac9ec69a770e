import { View } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Preview } from '@storybook/react-native-web-vite';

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

// Stories follow the system's light or dark setting, as the app does.
const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  decorators: [
    function Stage(Story) {
      return (
        <View style={useStyles().stage}>
          <Story />
        </View>
      );
    },
    Story => (
      <div style={{ display: 'flex', height: '100vh' }}>
        <UiProvider>
          <NoticeHost>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Story">{() => <Story />}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </NoticeHost>
        </UiProvider>
      </div>
    ),
  ],
};

export default preview;
