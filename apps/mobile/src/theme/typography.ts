import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, StyleSheet, type TextStyle } from 'react-native';

export const fontFiles = { Inter_400Regular, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

// A browser would otherwise set the scripts that Inter lacks in a serif.
function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  regular: family('Inter_400Regular'),
  bold: family('Inter_700Bold'),
  extraBold: family('Inter_800ExtraBold'),
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

// The weight is for those scripts too. A phone would look for it within the family, and lose Inter.
function face(fontFamily: string, fontWeight: TextStyle['fontWeight']): TextStyle {
  return Platform.OS === 'web' ? { fontFamily, fontWeight } : { fontFamily };
}

const regular = face(fonts.regular, '400');
const bold = face(fonts.bold, '700');
const extraBold = face(fonts.extraBold, '800');

export const typography = StyleSheet.create({
  figure: { ...extraBold, fontSize: 36, lineHeight: 44 },
  screenTitle: { ...extraBold, fontSize: 25, lineHeight: 32 },
  detailTitle: { ...bold, fontSize: 24, lineHeight: 31 },
  dialogTitle: { ...bold, fontSize: 22, lineHeight: 28 },
  cardTitle: { ...bold, fontSize: 18, lineHeight: 24 },
  strong: { ...bold, fontSize: 16, lineHeight: 22 },
  label: { ...regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...bold, fontSize: 14, lineHeight: 20 },
  body: { ...regular, fontSize: 14, lineHeight: 20 },
  metaStrong: { ...bold, fontSize: 12, lineHeight: 16 },
  meta: { ...regular, fontSize: 12, lineHeight: 16 },
  overline: {
    ...bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

/** No italic Inter is bundled. iOS can't slant a font by itself, so it takes its own. */
export const italic: TextStyle = {
  fontStyle: 'italic',
  ...Platform.select({ ios: { fontFamily: 'System' } }),
};
