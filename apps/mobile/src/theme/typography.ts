import { Platform, StyleSheet, type TextStyle } from 'react-native';

import { faces } from './fonts';

const { regular, bold, extraBold } = faces;

export const monospace = Platform.select({ ios: 'Menlo', default: 'monospace' });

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
