import { headingsIn, markdown, type Heading } from '@office/core/markdown';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/components';
import { colors, layout, radius, size, space } from '@/theme';

/** A shorter text fits on a screen or two, and needs no contents. */
const LONG_TEXT = { characters: 1000, headings: 3 };
const MOST_LISTED = 200;
const MOST_UNFOLDED = 6;

/** The headings of the two highest levels in a long text, and none for a short one. */
export function contentsOf(text: string): Heading[] {
  const headings = text.length < LONG_TEXT.characters ? [] : headingsIn(markdown.parse(text, {}));
  const levels = [...new Set(headings.map(({ level }) => level))].sort().slice(0, 2);
  const listed = headings.filter(({ level }) => levels.includes(level)).slice(0, MOST_LISTED);
  return listed.length < LONG_TEXT.headings ? [] : listed;
}

interface ContentsProps {
  headings: Heading[];
  onOpen: (anchor: string) => void;
}

export function Contents({ headings, onOpen }: ContentsProps): ReactElement {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(headings.length <= MOST_UNFOLDED);
  const topLevel = Math.min(...headings.map(({ level }) => level));

  return (
    <View role="navigation" aria-label={t('markdown.contents')} style={styles.card}>
      <Tappable
        aria-expanded={isUnfolded}
        style={styles.row}
        onPress={() => setUnfolded(!isUnfolded)}
      >
        <Text variant="strong" style={layout.fill}>
          {t('markdown.contents')}
        </Text>
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {isUnfolded &&
        headings.map(({ anchor, level, text }) => (
          <Tappable
            key={anchor}
            style={[styles.row, level > topLevel && styles.indented]}
            onPress={() => onOpen(anchor)}
          >
            <Text variant="label" color="link" style={layout.fill}>
              {text}
            </Text>
          </Tappable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.row, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.medium,
    borderRadius: radius.row,
  },
  indented: { paddingLeft: 2 * space.medium },
});
