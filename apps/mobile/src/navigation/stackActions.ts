import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { RouteParams } from './routes';

/** Returns the run screens in the stack, the top one first. A door label opens one above another. */
export function listRunRoutes({ routes }: Pick<NavigationState, 'routes'>) {
  return routes
    .filter(({ name }) => name === 'InspectionRun')
    .map(({ key, params }) => ({ key, draftId: (params as RouteParams['InspectionRun']).draftId }))
    .reverse();
}

/** Leaves only Home below `route`. A screen whose `key` it has stays mounted. */
export function createResetAction<Name extends keyof RouteParams>(
  { routes }: Pick<NavigationState, 'routes'>,
  route: { key?: string; name: Name; params: RouteParams[Name] },
) {
  const homeRoutes = routes.slice(0, 1).map(({ key, name }) => ({ key, name }));
  return CommonActions.reset({ index: 1, routes: [...homeRoutes, route] });
}
