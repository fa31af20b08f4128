import { createContext, useContext } from 'react';

export const FormatsContext = createContext(null);

/** Returns the date and time formatters for the phone's locale and clock setting (see `createFormats`). */
export function useFormats() {
  return useContext(FormatsContext);
}
