import { markMatches, type ArticleSummary } from '@office/core/articles';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as Span } from 'react-native';

import { Avatar, Card, Fact, nameOf, Pill, Row, Text } from '@/components/common';
import { formatDate } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, layout } from '@/theme';

import { ArticlePills, TagLine } from './ArticleLabels';

interface ArticleCardProps {
  article: ArticleSummary;
  /** The search whose words are marked. */
  query: string;
}

function marked(text: string, query: string): ReactNode[] {
  return markMatches(text, query).map((piece, index) =>
    piece.marked ? (
      <Span key={index} style={styles.match}>
        {piece.text}
      </Span>
    ) : (
      piece.text
    ),
  );
}

export const ArticleCard = memo(function ArticleCard({
  article,
  query,
}: ArticleCardProps): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const { id, status, title, excerpt, tags, author, commentCount, read } = article;
  const date = article.publishedAt ?? article.updatedAt;

  return (
    <Card
      onPress={() => navigation.navigate(status === 'draft' ? 'EditArticle' : 'Article', { id })}
    >
      <ArticlePills article={article}>
        {!read && <Pill label={t('unread')} tone="done" />}
      </ArticlePills>
      <Text variant="cardTitle" color="accentText">
        {marked(title, query)}
      </Text>
      {excerpt ? <Text numberOfLines={query ? 3 : 2}>{marked(excerpt, query)}</Text> : null}
      <TagLine tags={tags} />
      <Row gap="medium">
        {date && <Fact icon="calendar-outline" text={formatDate(date)} />}
        {status === 'published' && (
          <Fact icon="chatbubble-outline" text={t('comments', { count: commentCount })} />
        )}
        <Row fill style={styles.author}>
          <Text variant="meta" numberOfLines={1} style={layout.shrink}>
            {nameOf(author)}
          </Text>
          <Avatar person={author} size={28} />
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  match: { color: colors.onAccent, backgroundColor: colors.inProgress },
  author: { justifyContent: 'flex-end' },
});
