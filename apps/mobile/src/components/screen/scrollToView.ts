import { createContext } from 'react';
import type { View } from 'react-native';

/** Brings a view to the top of the list that it stands in. A list that can do so provides it. */
export const ScrollToView = createContext<(view: View) => void>(() => undefined);
