/** Converts an Expo permission response. Its `granted` field can disagree with `status` on Android. */
export function convertPermission({ status, canAskAgain }) {
  return { isGranted: status === 'granted', canAskAgain };
}
