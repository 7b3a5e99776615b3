import { entryLength } from '@office/core/threads';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { TextBox, type TextBoxProps } from '@/components/form';
import { layout } from '@/theme';

import { useMentioning, type MentioningOptions } from '../hooks/mentioning';
import { Suggestions } from './Suggestions';

/** The count shows once this share of the limit is used. */
const COUNT_FROM = 0.8;

interface WritingBoxProps extends MentioningOptions {
  box: TextBoxProps;
  limit: number;
  /** On the side where the box has room, so that they never move it. */
  suggestions: 'above' | 'below';
  /** Stands beside the box. */
  children?: ReactNode;
}

/** The box for a comment or a post, with its suggested mentions. */
export function WritingBox({
  box,
  limit,
  suggestions,
  children,
  ...options
}: WritingBoxProps): ReactElement {
  const { t } = useTranslation();
  const { inputProps, people, current, choose } = useMentioning(options);
  const { inputRef, value } = options;
  const length = entryLength(value.text.trim());
  const suggested = current && <Suggestions people={people} current={current} onChoose={choose} />;

  return (
    <Stack gap="tiny">
      {suggestions === 'above' && suggested}
      <Row gap="tiny" style={styles.row}>
        <View style={layout.fill}>
          <TextBox ref={inputRef} multiline {...box} {...inputProps} />
        </View>
        {children}
      </Row>
      {suggestions === 'below' && suggested}
      {length > limit * COUNT_FROM && (
        <Text variant="meta" color={length > limit ? 'overdueText' : 'muted'}>
          {t('lengthOf', { length, limit })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
