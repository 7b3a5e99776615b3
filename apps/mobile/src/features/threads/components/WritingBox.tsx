import { entryLength } from '@office/core/threads';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components/common';
import { TextBox, type TextBoxProps } from '@/components/form';
import { layout } from '@/theme';

import { useMentioning, type MentioningOptions } from '../hooks/mentioning';
import { Suggestions } from './Suggestions';

/** The count shows once this share of the limit is used. */
const COUNT_FROM = 0.8;

interface WritingBoxProps extends MentioningOptions {
  box: TextBoxProps;
  limit: number;
  /** Stands beside the box. */
  children?: ReactNode;
}

/** The box for a comment or a post, with suggested mentions above it. */
export function WritingBox({ box, limit, children, ...options }: WritingBoxProps): ReactElement {
  const { t } = useTranslation('threads');
  const { inputProps, people, current, choose } = useMentioning(options);
  const { inputRef, value } = options;
  const length = entryLength(value.text.trim());

  return (
    <Stack gap="tiny">
      {current && <Suggestions people={people} current={current} onChoose={choose} />}
      <Row gap="tiny" style={styles.row}>
        <View style={layout.fill}>
          <TextBox ref={inputRef} multiline {...box} {...inputProps} />
        </View>
        {children}
      </Row>
      {length > limit * COUNT_FROM && (
        <Text variant="meta" color={length > limit ? 'overdueText' : 'muted'}>
          {t('count', { length, limit })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
