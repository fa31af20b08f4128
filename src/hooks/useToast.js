import { createContext, useContext } from 'react';

/** Holds { showToast, hideToast }. */
export const ToastContext = createContext(null);

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext).showToast;
}
