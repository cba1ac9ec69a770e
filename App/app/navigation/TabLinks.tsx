import { type ReactElement, type Ref, useState } from 'react';
import {
  Platform,
  Pressable,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { CommonActions, useLinkProps } from '@react-navigation/native';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { makeStyles, radius, size, space } from '@app/theme';

import type { StackParams } from './routes';
import { TAB_NAMES, type TabName, TABS } from './tabs';

interface TabLinksProps {
  current: string | undefined;
  currentLink?: Ref<View>;
  /** The tabs' routes, whose filters are kept on going back to them. */
  routes?: readonly { name: string; params?: object }[];
  linkStyle?: StyleProp<ViewStyle>;
}

/** The four tabs, for both the bottom bar and the side rail. */
export function TabLinks({
  current,
  currentLink,
  routes,
  linkStyle,
}: TabLinksProps): ReactElement[] {
  return TAB_NAMES.map(name => (
    <TabLink
      key={name}
      ref={name === current ? currentLink : undefined}
      name={name}
      params={routes?.find(route => route.name === name)?.params}
      active={name === current}
      style={linkStyle}
    />
  ));
}

interface TabLinkProps {
  ref: Ref<View> | undefined;
  name: TabName;
  params: object | undefined;
  active: boolean;
  style: StyleProp<ViewStyle>;
}

function TabLink({
  ref,
  name,
  params,
  active,
  style,
}: TabLinkProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const { path, title, icon, activeIcon } = TABS[name];
  const ink = active ? 'accent' : 'muted';
  const link = useLinkProps<StackParams>({
    href: `/${path}`,
    action: CommonActions.navigate(
      'Tabs',
      { screen: name, params },
      { pop: true },
    ),
  });

  return (
    <Pressable
      ref={ref}
      {...link}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.link, style]}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.pill,
              (hovered || pressed) && styles.touched,
              active && styles.active,
            ]}
          >
            <Icon name={active ? activeIcon : icon} color={ink} />
          </View>
          <Text
            variant="tiny"
            color={ink}
            centered
            // A phone shrinks a long name, which a browser cannot.
            numberOfLines={Platform.OS === 'web' ? 2 : 1}
            adjustsFontSizeToFit
          >
            {title()}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  link: {
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    outlineOffset: -size.ring,
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.primary,
    height: size.iconLarge,
    borderRadius: radius.round,
  },
  touched: { backgroundColor: colors.mutedSoft },
  active: { backgroundColor: colors.accentSoft },
}));
