import { CommonActions, type NavigationContainerRef, type NavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { StackParamList } from './routes';
import { useServices } from '../hooks/useStores';

export type RootNavigation = NavigationContainerRef<StackParamList>;
type StackRoute = NavigationState['routes'][number];

function isResumeRoute({ name, params }: StackRoute, projectId: string): boolean {
  return name === 'Resume' && (params as StackParamList['Resume']).projectId === projectId;
}

/** Reuses the matching routes of `routes`, so that a screen that is already open is not mounted again. */
function getTargetRoutes(routes: StackRoute[], projectId: string | null) {
  const projectsRoute = { ...routes[0], name: 'Tabs', params: { screen: 'Projects' } };
  if (projectId === null) return [projectsRoute];
  const resumeRoute = routes.find((route) => isResumeRoute(route, projectId));
  return [projectsRoute, resumeRoute ?? { name: 'Resume', params: { projectId } }];
}

/**
 * Returns a function that replaces the stack with Projects and, unless `projectId` is `null`, that project's Resume.
 * A form with unsaved changes defers the reset until the user discards them, or cancels it. `onReset` runs only once
 * the reset has been applied.
 */
export function useStackReset(navigation: RootNavigation): (projectId: string | null, onReset: () => void) => void {
  const { createId } = useServices();
  const pendingReset = useRef<{ stackKey: string; onReset: () => void } | null>(null);

  const completeAppliedReset = useCallback(() => {
    const reset = pendingReset.current;
    if (reset === null || reset.stackKey !== navigation.getRootState()?.key) return;
    pendingReset.current = null;
    reset.onReset();
  }, [navigation]);

  useEffect(() => navigation.addListener('state', completeAppliedReset), [navigation, completeAppliedReset]);

  return (projectId, onReset) => {
    const state = navigation.getRootState();
    if (state === undefined) throw new Error('navigation has no root state: the navigator is not mounted');
    const routes = getTargetRoutes(state.routes, projectId);
    const stackKey = createId();
    pendingReset.current = { stackKey, onReset };
    navigation.dispatch(CommonActions.reset({ ...state, key: stackKey, routes, index: routes.length - 1 }));
    // The "state" event follows the render. Completing now puts any navigation by onReset in the same transition.
    completeAppliedReset();
  };
}
