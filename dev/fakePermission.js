/**
 * Returns the permission methods of a stand-in whose `stateStore` holds `permissionStatus`:
 * 'undetermined', 'granted' or 'denied'. Only an undetermined permission shows a prompt.
 */
export function createFakePermission(stateStore) {
  let promptAnswer = 'granted';
  const setPermission = (permissionStatus) => stateStore.setState({ permissionStatus });

  async function getPermission() {
    const { permissionStatus } = stateStore.getState();
    return { isGranted: permissionStatus === 'granted', canAskAgain: permissionStatus !== 'denied' };
  }

  return {
    getPermission,
    requestPermission() {
      if (stateStore.getState().permissionStatus === 'undetermined') setPermission(promptAnswer);
      return getPermission();
    },

    setPermission,
    setPromptAnswer(permissionStatus) {
      promptAnswer = permissionStatus;
    },
  };
}
