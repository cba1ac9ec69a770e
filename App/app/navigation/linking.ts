import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import { parseFilter } from '@app/features/shipments/shipmentFilter';

import type { StackParams } from './routes';
import { SCREEN_NAMES, type ScreenName, SCREENS } from './screens';
import { isTabName, TAB_NAMES, TABS } from './tabs';

type Route = PartialState<NavigationState>['routes'][number];

/** The route on top of the screens that lead to it, each with the params that its own address needs. */
function withParents(route: Route): Route[] {
  const parent =
    route.name !== 'Tabs' && SCREENS[route.name as ScreenName].parent;
  if (!parent) return [route];
  if (isTabName(parent)) {
    // A shipment's address also holds the filter of the list beside it.
    const params =
      route.name === 'ShipmentDetail' ? parseFilter(route.params) : undefined;
    const tab = { name: parent, params };
    return [{ name: 'Tabs', state: { routes: [tab] } }, route];
  }

  const needed = Object.entries(route.params ?? {}).filter(([name]) =>
    SCREENS[parent].path.split('/').includes(`:${name}`),
  );
  return [
    ...withParents({ name: parent, params: Object.fromEntries(needed) }),
    route,
  ];
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['stowshot://'],
  config: {
    screens: {
      Tabs: {
        screens: Object.fromEntries(
          TAB_NAMES.map(name => [name, TABS[name].path]),
        ),
      },
      ...Object.fromEntries(
        SCREEN_NAMES.map(name => [name, SCREENS[name].path]),
      ),
    },
  },
  getStateFromPath(path, config) {
    const route = getStateFromPath(path, config)?.routes[0];
    if (!route) return undefined;
    const routes = withParents(route);
    return { routes, index: routes.length - 1 };
  },
};
