import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import { parseFilter as photoFilter } from '@app/features/repository/repositoryFilter';
import { parseFilter as shipmentFilter } from '@app/features/shipments/shipmentFilter';

import type { StackParams } from './routes';
import { SCREEN_NAMES, type ScreenName, SCREENS } from './screens';
import { isTabName, TAB_NAMES, TABS } from './tabs';

type Route = PartialState<NavigationState>['routes'][number];

/** These screens' addresses also hold the filter of the list that they were opened from. */
const FILTERS: Partial<Record<string, (params?: object) => object>> = {
  PhotoViewer: photoFilter,
  ShipmentDetail: shipmentFilter,
};

/** The route on top of the screens that lead to it, each with the params that its own address needs. */
function withParents(route: Route): Route[] {
  const parent =
    route.name !== 'Tabs' && SCREENS[route.name as ScreenName].parent;
  if (!parent) return [route];
  if (isTabName(parent)) {
    const tab = { name: parent, params: FILTERS[route.name]?.(route.params) };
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
};

/** The screens that an address opens. */
export function stateAt(
  path: string,
): PartialState<NavigationState> | undefined {
  const route = getStateFromPath(path, linking.config)?.routes[0];
  if (!route) return undefined;
  const routes = withParents(route);
  return { routes, index: routes.length - 1 };
}
