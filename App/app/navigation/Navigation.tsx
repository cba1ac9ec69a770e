import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useMemo,
} from 'react';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BRAND, hasRole, PROBLEMS, type User } from '@stowshot/data';

import { DraftsContext } from '@app/components/Editor';
import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useIsShared, useUser } from '@app/data';
import { useDevice } from '@app/device';
import { useStoreSelector } from '@app/redux';
import { useTheme } from '@app/theme';

import { ScreenBoundary } from './ScreenBoundary';
import {
  type Audience,
  SCREEN_NAMES,
  type ScreenName,
  SCREENS,
} from './screens';
import { Shell } from './Shell';
import { isTabName, TABS } from './tabs';
import { TabsScreen } from './TabsScreen';
import { useInterruptedWork } from './useInterruptedWork';
import { useWantedAddress } from './useWantedAddress';
import { WorkersTurn } from './WorkersTurn';

const Stack = createNativeStackNavigator();

/** Leaves the connection to the first screen's own code and data. */
const HEAD_START_MS = 1000;

type Standing = Pick<User, 'orgId' | 'role'>;
type Access = 'open' | 'refused' | 'absent';

function accessOf(
  user: Standing | null,
  isShared: boolean,
  audience: Audience,
): Access {
  const openIf = (fits: boolean): Access => (fits ? 'open' : 'absent');
  // A mailed link signs its reader in, which would end a shared device's enrolment.
  if (audience === 'anyone') return openIf(!isShared);
  if (audience === 'guest') return openIf(!user && !isShared);
  if (audience === 'locked') return openIf(!user && isShared);
  if (audience === 'newcomer') return openIf(user?.orgId === null);
  if (!user?.orgId) return 'absent';
  if (audience === 'worker') return openIf(isShared);
  if (audience === 'accountHolder') return openIf(!isShared);
  return hasRole(user, audience) ? 'open' : 'refused';
}

function stackScreen(
  name: ScreenName,
  user: User | null,
  isShared: boolean,
): ReactElement | null {
  const { title, audience, component } = SCREENS[name];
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
        title={PROBLEMS.forbidden.message}
        message="An admin of your organisation can change your role."
      />
    </Screen>
  );
}

/** Fetches a role's screens while there is signal; one at a time, so that the screen being opened never waits long. */
async function preloadScreens(
  member: Standing,
  isShared: boolean,
): Promise<void> {
  const open = Object.values(SCREENS).filter(
    ({ audience }) => accessOf(member, isShared, audience) === 'open',
  );
  const locks = Object.values(SCREENS).filter(
    ({ audience }) => isShared && audience === 'locked',
  );
  const entries = [...locks, ...Object.values(TABS), ...open, SCREENS.SignIn];
  for (const { component } of entries) await component.preload();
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

  // A shared device has its workers' role, and so is ready for them while it is still locked.
  const { orgId, role } = useStoreSelector(state => state.session.user) ?? {};
  useEffect(() => {
    if (!orgId || !role) return;
    // A screen that cannot be fetched says so when it is opened.
    const timer = setTimeout(
      () => void preloadScreens({ orgId, role }, isShared).catch(() => {}),
      HEAD_START_MS,
    );
    return () => clearTimeout(timer);
  }, [orgId, role, isShared]);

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
