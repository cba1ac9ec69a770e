import { use } from 'react';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';

/** Leaves this screen, if it lies on top of another. */
export function useGoBack(): (() => void) | null {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!navigation || !route) return null;
  const { type, routes } = navigation.getState();
  return type === 'stack' && routes[0]?.key !== route.key
    ? () => navigation.goBack()
    : null;
}
