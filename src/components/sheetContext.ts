import { createContext, useContext } from 'react';

export const SheetContext = createContext(false);

/** Returns whether the caller is rendered inside a ModalSheet. */
export function useIsInSheet(): boolean {
  return useContext(SheetContext);
}
