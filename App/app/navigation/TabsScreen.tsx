import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
  useRef,
} from 'react';
import { Platform, View } from 'react-native';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';

import { i18n } from '@stowshot/data';

import { useIsSideways } from '@app/hooks/useIsSideways';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { useLanguage } from '@app/language';
import { makeStyles, size, space } from '@app/theme';

import { ScreenBoundary } from './ScreenBoundary';
import { SkipLink } from './SkipLink';
import { TabLinks } from './TabLinks';
import { TAB_NAMES, TABS } from './tabs';

const Tabs = createBottomTabNavigator();

export function TabsScreen(): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  const currentLink = useRef<View>(null);
  useLanguage();
  return (
    <>
      {Platform.OS === 'web' && !onDesk && (
        <SkipLink onPress={() => currentLink.current?.focus()} />
      )}
      <Tabs.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={props =>
          !onDesk && <TabBar {...props} currentLink={currentLink} />
        }
      >
        {TAB_NAMES.map(name => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: TABS[name].title() }}
            component={TABS[name].component as ComponentType<object>}
          />
        ))}
      </Tabs.Navigator>
    </>
  );
}

/**
 * A browser only covers the other tabs, where the keyboard would still reach them. A phone's navigator puts them
 * away itself: hidden there, a list would be blank while a screen slides over it, and would lose its place.
 */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.fill}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

function TabBar({
  state,
  insets,
  currentLink,
}: BottomTabBarProps & { currentLink: Ref<View> }): ReactElement {
  const styles = useStyles();
  const sideways = useIsSideways();
  return (
    <View
      role="navigation"
      aria-label={i18n.t({ id: 'Main [navigation]', message: 'Main' })}
      style={[
        styles.bar,
        {
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <View style={styles.links}>
        <TabLinks
          current={state.routes[state.index]?.name}
          currentLink={currentLink}
          routes={state.routes}
          linkStyle={[styles.fill, sideways && styles.lowLink]}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: size.hairline,
    borderColor: colors.separator,
  },
  links: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.readable,
  },
  lowLink: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    paddingVertical: 0,
  },
}));
