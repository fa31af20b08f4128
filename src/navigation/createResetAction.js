import { CommonActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';

/**
 * Creates an action that leaves `routes` ([{ name, params }]) on top of Productions. A screen that is already at its
 * position keeps its state; one with unsaved changes can still refuse to close.
 */
export function createResetAction(routes) {
  return (state) => {
    const nextRoutes = [{ name: 'Productions' }, ...routes].map((route, index) => {
      const currentRoute = state.routes[index];
      return currentRoute?.name === route.name && isEqual(currentRoute.params, route.params) ? currentRoute : route;
    });
    return CommonActions.reset({ index: routes.length, routes: nextRoutes });
  };
}
