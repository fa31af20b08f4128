import { createStore } from 'zustand/vanilla';

export function createFakeNetwork() {
  const stateStore = createStore(() => ({ isOnline: true }));
  return {
    isOnline: async () => stateStore.getState().isOnline,
    subscribe: (listener) => stateStore.subscribe(({ isOnline }) => listener(isOnline)),

    stateStore,
    setOnline: (isOnline) => stateStore.setState({ isOnline }),
  };
}
