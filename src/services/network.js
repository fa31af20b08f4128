import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// An unknown state counts as online: a request that then fails reports its own error.
const isOnlineState = ({ isConnected }) => isConnected !== false;

export function createNetworkService() {
  return {
    isOnline: async () => isOnlineState(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
      return () => subscription.remove();
    },
  };
}
