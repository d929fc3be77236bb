import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls the enclosing sheet to the smallest offset that shows `field`. */
export const ScrollToFieldContext = createContext<
  (field: HostInstance | null | undefined) => void
>(() => {
  throw new Error('SheetField requires a Sheet above it');
});
