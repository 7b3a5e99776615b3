import { articleThread, type Article } from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, nameOf, Row, Text } from '@/components';
import { DetailTitle, LoadedScreen } from '@/components/screen';
import { ThreadScreen } from '@/features/threads';
import { formatDayAndTime } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';

import { ArticleActions } from '../components/ArticleActions';
import { ArticleBody } from '../components/ArticleBody';
import { ArticlePills, TagLine } from '../components/ArticleLabels';
import { ConfirmationPanel, ConfirmationsRow } from '../components/ConfirmationPanel';
import { useArticle, useMarkRead } from '../hooks/articles';

function Byline({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const { author, publishedAt, updatedAt } = article;
  return (
    <Row>
      <Avatar person={author} size={40} />
      <View style={layout.fill}>
        <Text variant="bodyStrong">{nameOf(author)}</Text>
        {publishedAt && <Text variant="meta">{formatDayAndTime(publishedAt)}</Text>}
        {updatedAt && (
          <Text variant="meta">{t('updated', { when: formatDayAndTime(updatedAt) })}</Text>
        )}
      </View>
    </Row>
  );
}

function ArticleDetail({ article, entry }: { article: Article; entry?: string }): ReactElement {
  const { id, title, body, tags, can } = article;
  useMarkRead(article);
  return (
    <ThreadScreen
      title={title}
      actions={<ArticleActions article={article} />}
      kind={articleThread}
      subjectId={id}
      openAt={entry}
      header={
        <>
          <ArticlePills article={article} />
          <DetailTitle>{title}</DetailTitle>
          <Byline article={article} />
          {can.seeConfirmations && <ConfirmationsRow id={id} />}
          <ArticleBody articleId={id} body={body} />
          <TagLine tags={tags} />
          <ConfirmationPanel article={article} />
        </>
      }
    />
  );
}

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { id, entry } = route.params;
  return (
    <LoadedScreen query={useArticle(id)}>
      {(article) => <ArticleDetail article={article} entry={entry} />}
    </LoadedScreen>
  );
}
