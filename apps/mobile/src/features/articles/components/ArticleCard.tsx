import type { ArticleSummary } from '@office/core/articles';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Fact, MarkedText, nameOf, Pill, Row, Text } from '@/components';
import { FileCount } from '@/features/files';
import { withShortLinks } from '@/features/links';
import { AudienceLine } from '@/features/organization';
import { formatDate } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { layout, space } from '@/theme';

import { ArticlePills, TagLine } from './ArticleLabels';
import { useIsEditor } from './ForEditors';

interface ArticleCardProps {
  article: ArticleSummary;
  /** The search whose words are marked. */
  query: string;
}

export const ArticleCard = memo(function ArticleCard({
  article,
  query,
}: ArticleCardProps): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const { id, status, title, excerpt, tags, author, commentCount, read } = article;
  const opensEditor = useIsEditor() && status === 'draft';
  const date = article.publishedAt ?? article.updatedAt;

  return (
    <Card onPress={() => navigation.navigate(opensEditor ? 'EditArticle' : 'Article', { id })}>
      <Row style={styles.head}>
        <View style={layout.fill}>
          <ArticlePills article={article} />
        </View>
        {!read && <Pill label={t('unread')} tone="done" />}
      </Row>
      <MarkedText query={query} variant="cardTitle" color="accentText">
        {title}
      </MarkedText>
      {excerpt ? (
        <MarkedText query={query} numberOfLines={query ? 3 : 2}>
          {withShortLinks(excerpt)}
        </MarkedText>
      ) : null}
      <AudienceLine audience={article.audience} on="card" />
      <TagLine tags={tags} />
      <Row wrap gap="medium" style={styles.foot}>
        {date && <Fact icon="calendar-outline" text={formatDate(date)} />}
        {status === 'published' && (
          <Fact icon="chatbubble-outline" text={t('comments', { count: commentCount })} />
        )}
        <FileCount count={article.fileCount} />
        <Row style={[layout.shrink, styles.author]}>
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
  head: { alignItems: 'flex-start' },
  foot: { rowGap: space.tiny },
  author: { marginLeft: 'auto' },
});
