import { compareTexts, type Passage, type Piece } from '@office/core/comparison';
import { plainTextOf } from '@office/core/markdown';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as Span, View } from 'react-native';

import { Stack, Text } from '@/components';
import { colors, space, tint } from '@/theme';

import type { ChangesProps } from './types';

/** Without a gap, a removed 25 and the 30 in its place would read as 2530. */
function runsOn(piece: Piece | undefined): boolean {
  return piece?.kind === 'removed' && piece.text === piece.text.trimEnd();
}

function ChangedPassage({ passage }: { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const spoken = passage.map(({ kind, text }) => t(`changes.${kind}`, { text })).join('');
  return (
    <View accessible role="group" aria-label={spoken} style={styles.passage}>
      <Text selectable variant="label" color="body">
        {passage.map(({ kind, text }, index) => (
          <Fragment key={index}>
            {kind === 'added' && runsOn(passage[index - 1]) && ' '}
            <Span style={kind !== 'same' && styles[kind]}>
              {index === passage.length - 1 ? text.trimEnd() : text}
            </Span>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

export function ChangedPassages({ before, after, plain }: ChangesProps): ReactElement {
  const { t } = useTranslation();
  const passages = useMemo(() => {
    const inWords = plain ? compareTexts(plainTextOf(before.body), plainTextOf(after.body)) : [];
    const inBody = inWords.length > 0 ? inWords : compareTexts(before.body, after.body);
    return [...compareTexts(before.title, after.title), ...inBody];
  }, [plain, before.title, before.body, after.title, after.body]);

  return (
    <Stack>
      {passages.map((passage, index) => (
        <ChangedPassage key={index} passage={passage} />
      ))}
      {passages.length === 0 && <Text color="muted">{t('changes.none')}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  passage: { paddingLeft: space.small, borderLeftWidth: 2, borderColor: colors.secondary },
  added: { color: colors.doneText, backgroundColor: tint('done'), textDecorationLine: 'underline' },
  removed: {
    color: colors.overdueText,
    backgroundColor: tint('overdue'),
    textDecorationLine: 'line-through',
  },
});
