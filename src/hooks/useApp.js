import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds { store, services }. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

/** `selector` must return a stable value; wrap one that builds an object in zustand's `useShallow`. */
export function useAppState(selector) {
  return useStore(useContext(AppContext).store, selector);
}

export function useActions() {
  return useAppState((state) => state.actions);
}
