import { type ComponentType, type ReactElement, useMemo } from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BRAND, i18n, PROBLEMS, type User } from '@stowshot/data';

import { DraftsContext } from '@app/components/Editor';
import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useIsShared, useUser } from '@app/data';
import { useDevice } from '@app/device';
import { useTheme } from '@app/theme';

import { accessOf } from './access';
import { ScreenBoundary } from './ScreenBoundary';
import { SCREEN_NAMES, type ScreenName, SCREENS } from './screens';
import { Shell } from './Shell';
import { isTabName } from './tabs';
import { TabsScreen } from './TabsScreen';
import { useInterruptedWork } from './useInterruptedWork';
import { useWantedAddress } from './useWantedAddress';
import { WorkersTurn } from './WorkersTurn';

const Stack = createNativeStackNavigator();

function stackScreen(
  name: ScreenName,
  user: User | null,
  isShared: boolean,
): ReactElement | null {
  const { audience, component } = SCREENS[name];
  const title = SCREENS[name].title();
  const access = accessOf(user, isShared, audience);
  if (access === 'absent') return null;
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component as ComponentType<object>}
      options={{ title }}
      layout={({ children }) =>
        access === 'open' ? (
          <ScreenBoundary>{children}</ScreenBoundary>
        ) : (
          <Refusal title={title} />
        )
      }
    />
  );
}

function Refusal({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="lock-outline"
        title={PROBLEMS.forbidden.message()}
        message={i18n.t('An admin of your organisation can change your role.')}
      />
    </Screen>
  );
}

export function Navigation(): ReactElement {
  const device = useDevice();
  const container = useNavigationContainerRef();
  const work = useInterruptedWork(container);
  const wanted = useWantedAddress(container);
  const user = useUser();
  const isShared = useIsShared();
  const isMember = !!user?.orgId;
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...colors, notification: colors.wrong },
    }),
    [dark, colors],
  );

  function moveFocus(): void {
    const route = container.getCurrentRoute();
    if (route)
      device.focusScreen?.({ key: route.key, isTab: isTabName(route.name) });
  }

  return (
    <NavigationContainer
      ref={container}
      onReady={() => {
        wanted.onReady();
        moveFocus();
      }}
      onStateChange={() => {
        wanted.onStateChange(work.onStateChange());
        moveFocus();
      }}
      theme={theme}
      linking={wanted.linking}
      documentTitle={{
        formatter: options =>
          options?.title ? `${options.title} · ${BRAND.name}` : BRAND.name,
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26, any swipe to the right would go back, even one that pans or leafs through photos.
          fullScreenGestureEnabled: false,
        }}
        layout={({ state, children }) => (
          <DraftsContext value={work.drafts}>
            <WorkersTurn>
              <Shell state={state}>{children}</Shell>
            </WorkersTurn>
          </DraftsContext>
        )}
      >
        {/* Signing in, joining, locking or signing out closes every open screen. */}
        <Stack.Group navigationKey={`${user?.id} ${user?.orgId}`}>
          {isMember && <Stack.Screen name="Tabs" component={TabsScreen} />}
          {SCREEN_NAMES.map(name => stackScreen(name, user, isShared))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
