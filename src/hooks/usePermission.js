import { useActions, useAppState, useServices } from './useApp';
import { useTask } from './useTask';

/**
 * Returns the state of the 'calendar' or 'notifications' permission. `allowAction` ({ label, onPress }) shows the
 * system prompt while that is possible, and otherwise opens the phone's settings.
 */
export function usePermission(permissionName) {
  const { device } = useServices();
  const { requestCalendarPermission, requestNotificationPermission } = useActions();
  const { isGranted, canAskAgain } = useAppState((state) => state.permissions[permissionName]);
  const requestPermission = permissionName === 'calendar' ? requestCalendarPermission : requestNotificationPermission;
  const [allowAccess] = useTask(() => (canAskAgain ? requestPermission() : device.openSettings()));

  return {
    isGranted,
    canAskAgain,
    requestPermission,
    allowAction: { label: canAskAgain ? 'Allow access' : 'Open Settings', onPress: allowAccess },
  };
}
