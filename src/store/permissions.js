import { isEqual } from 'es-toolkit';

/**
 * Reads the permission of `serviceName` ('calendar' or 'notifications') into the state and returns it. With
 * `shouldPrompt`, asks the user when the system still allows that.
 */
export async function checkPermission(context, serviceName, { shouldPrompt = false } = {}) {
  const service = context.services[serviceName];
  let permission = await service.getPermission();
  if (shouldPrompt && !permission.isGranted && permission.canAskAgain) permission = await service.requestPermission();

  const { permissions } = context.getState();
  if (!isEqual(permissions[serviceName], permission)) {
    context.setState({ permissions: { ...permissions, [serviceName]: permission } });
  }
  return permission;
}
