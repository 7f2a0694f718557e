import { createContext } from 'react';
import type { View } from 'react-native';

/** Lets a refused field ask its form to scroll to it. */
export const RevealContext = createContext<(field: View | null) => void>(
  () => {},
);
