import {
  addBlock,
  toggleCode,
  toggleEmphasis,
  toggleLineStyle,
  type Selected,
} from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type TextStyle } from 'react-native';

import { Icon, Tappable, Text, type ActionProps, type IconName } from '@/components';
import { colors, italic, radius, size, useIsWide } from '@/theme';

import type { strings } from '../strings';

export type Formatting = (selection: Selected) => Selected;

interface Tool extends ActionProps {
  name: keyof typeof strings.tools;
  face: ReactElement;
}

interface ToolbarProps {
  onFormat: (formatting: Formatting) => void;
  onLink: () => void;
  onPicture: () => unknown;
  isUploading: boolean;
}

const icon = (name: IconName): ReactElement => <Icon name={name} color="text" />;

const glyph = (sign: string, style?: TextStyle): ReactElement => (
  <Text aria-hidden variant="cardTitle" style={style}>
    {sign}
  </Text>
);

/** Writes the Markdown for those who don't know it. */
export function Toolbar({ onFormat, onLink, onPicture, isUploading }: ToolbarProps): ReactElement {
  const { t } = useTranslation('articles');
  const isWide = useIsWide();
  const sample = t('samples.text');
  const formats = (name: Tool['name'], face: ReactElement, formatting: Formatting): Tool => ({
    name,
    face,
    onPress: () => onFormat(formatting),
  });
  const pictureFace = isUploading ? (
    <ActivityIndicator aria-hidden color={colors.text} />
  ) : (
    icon('image-outline')
  );

  const tools: Tool[] = [
    formats('bold', glyph('B'), (at) => toggleEmphasis(at, '**', sample)),
    formats('italic', glyph('I', italic), (at) => toggleEmphasis(at, '*', sample)),
    formats('heading', glyph('H'), (at) => toggleLineStyle(at, 'heading')),
    formats('bullets', icon('list'), (at) => toggleLineStyle(at, 'bullets')),
    formats('numbers', glyph('1.'), (at) => toggleLineStyle(at, 'numbers')),
    formats('quote', icon('chatbox-ellipses-outline'), (at) => toggleLineStyle(at, 'quote')),
    formats('code', icon('code-slash'), (at) => toggleCode(at, sample)),
    formats('table', icon('grid-outline'), (at) => addBlock(at, t('samples.table'))),
    { name: 'link', face: icon('link'), onPress: onLink },
    { name: 'picture', face: pictureFace, onPress: onPicture, writes: true },
  ];

  return (
    <View role="toolbar" aria-label={t('editor.toolbar')} style={styles.bar}>
      {tools.map(({ name, face, ...action }) => (
        <Tappable
          key={name}
          {...action}
          aria-label={t(`tools.${name}`)}
          style={[styles.tool, !isWide && styles.fiveInARow]}
        >
          {face}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.control,
  },
  tool: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  fiveInARow: { flexBasis: '19%' },
});
