import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

// The page's stylesheet declares Inter. The others are for the scripts that it lacks.
const fontFamily = '"Inter Variable", system-ui, sans-serif';

export const faces: Record<'regular' | 'bold' | 'extraBold', TextStyle> = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
  extraBold: { fontFamily, fontWeight: '800' },
};

// It gives up waiting on a slow network, and the icons still appear when they arrive.
Ionicons.loadFont().catch(() => undefined);

/** A browser redraws text when its font arrives, so the first screen need not wait. */
export function useFontsReady(): boolean {
  return true;
}
