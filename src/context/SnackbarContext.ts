import { createContext, useContext } from 'react';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
  /** Stays until the user dismisses it or another message replaces it. */
  isPersistent?: boolean;
}

type ShowSnackbar = (message: SnackbarMessage) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(SnackbarContext);
  if (showSnackbar === null) {
    throw new Error('useShowSnackbar requires a SnackbarProvider');
  }
  return showSnackbar;
}
