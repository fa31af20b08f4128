import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';

/** Holds { store, services }. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

/** For handlers that read the state after an `await`. Rendering uses `useAppState`. */
export function useAppStore() {
  return useContext(AppContext).store;
}

/** `selector` must return a stable value; wrap one that builds an object in zustand's `useShallow`. */
export function useAppState(selector) {
  return useStore(useAppStore(), selector);
}

export function useActions() {
  return useAppState((state) => state.actions);
}

/** Like `useAppState`, but keeps the last value once it is removed, so that a closing screen can still render. */
export function useRetainedAppState(selector) {
  const value = useAppState(selector);
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
