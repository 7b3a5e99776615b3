import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';

const FILES = { Inter_400Regular, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

/** Each weight is a family. Given a `fontWeight` too, a phone would look within it, and lose Inter. */
export const faces: Record<'regular' | 'bold' | 'extraBold', TextStyle> = {
  regular: { fontFamily: 'Inter_400Regular' },
  bold: { fontFamily: 'Inter_700Bold' },
  extraBold: { fontFamily: 'Inter_800ExtraBold' },
};

export function useFontsReady(): boolean {
  const [loaded, failure] = useFonts(FILES);
  return loaded || failure !== null;
}
