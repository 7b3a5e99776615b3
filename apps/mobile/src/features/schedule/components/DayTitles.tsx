import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { colors, space, typography } from '@/theme';

import type { Entry } from '../entries';
import { KindMark } from './KindMark';
import { patchStyle, titleStyle } from './patches';

const LINE_HEIGHT = 20;

interface DayTitlesProps {
  entries: Entry[];
  height: number;
  onOpen: (entry: Entry) => void;
}

/**
 * The titles that fit in a month's cell. Paging redraws a hundred, so each is one bare text.
 * The keyboard and screen readers pass over them: the agenda beside the month has the same entries.
 */
export function DayTitles({ entries, height, onOpen }: DayTitlesProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const lines = Math.floor(height / LINE_HEIGHT);
  if (lines < 1) return null;
  const shown = entries.length > lines ? entries.slice(0, lines - 1) : entries;
  return (
    <>
      {shown.map((entry, line) => (
        <Text
          key={line}
          numberOfLines={1}
          allowFontScaling={false}
          onPress={() => onOpen(entry)}
          style={[patchStyle(entry), titleStyle(entry), styles.title]}
        >
          <KindMark kind={entry.kind} />
          {entry.title}
        </Text>
      ))}
      {shown !== entries && (
        <Text allowFontScaling={false} style={[typography.meta, styles.rest]}>
          {t('more', { hidden: entries.length - shown.length })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', height: LINE_HEIGHT - 2, marginHorizontal: 2 },
  rest: { alignSelf: 'flex-start', paddingLeft: space.small, color: colors.muted },
});
