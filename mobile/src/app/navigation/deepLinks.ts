import { getStateFromPath, StackActions, type NavigationAction } from '@react-navigation/native';
import { APP_LINK_PREFIX, idSchema } from '@sivitas/contract';
import { useEffect } from 'react';
import { isSignInCallback } from '@hooks/auth/useSignIn';
import { useServices } from '@hooks/useServices';
import { setPendingLinkPath } from '@store/sessionSlice';
import { routeDefinitions } from './routes';
import { tabDefinitions } from './tabs';

const linkConfig = {
  screens: Object.fromEntries(
    Object.entries(routeDefinitions).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
  ),
};

/** Ids go into request paths, so a link must not be able to put anything else there. */
function hasValidIds(params: object): boolean {
  return Object.entries(params).every(
    ([name, value]) => !name.endsWith('Id') || idSchema.safeParse(value).success,
  );
}

function findLinkedRoute(path: string): { name: string; params?: object } | undefined {
  try {
    return getStateFromPath(path, linkConfig)?.routes[0];
  } catch {
    // The path has a malformed percent escape.
    return undefined;
  }
}

export function createLinkAction(path: string): NavigationAction {
  const tab = tabDefinitions.find(({ name }) => name.toLowerCase() === path);
  if (tab) return StackActions.popTo('Tabs', { screen: tab.name });

  const route = findLinkedRoute(path);
  if (!route || !hasValidIds(route.params ?? {})) return StackActions.push('NotFound');
  return StackActions.push(route.name, route.params ?? {});
}

/** Stores each incoming link, so that it opens once a member is signed in, even after a restart. */
export function useLinkListener(): void {
  const { device, store } = useServices();
  useEffect(() => {
    function storeLink(url: string | null): void {
      if (!url?.startsWith(APP_LINK_PREFIX) || isSignInCallback(url)) return;
      store.dispatch(setPendingLinkPath(url.slice(APP_LINK_PREFIX.length)));
    }
    void device.links.getInitialUrl().then(storeLink);
    return device.links.subscribe(storeLink);
  }, [device, store]);
}
