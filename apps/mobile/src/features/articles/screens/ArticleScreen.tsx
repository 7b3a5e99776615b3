import { articleThread, type Article } from '@office/core/articles';
import { SearchText } from '@office/core/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, nameOf, Row, Text } from '@/components';
import type { Handbook } from '@/components/markdown';
import { DetailTitle, LoadedScreen } from '@/components/screen';
import { Files } from '@/features/files';
import { AudienceLine, copy } from '@/features/organization';
import { SubjectReactions, ThreadScreen } from '@/features/threads';
import { formatDayAndTime } from '@/i18n/dates';
import type { ArticleRoutes, ScreenProps } from '@/navigation/routes';
import { addressOf } from '@/navigation/subjects';
import { layout } from '@/theme';

import { ArticleActions } from '../components/ArticleActions';
import { ArticleBody } from '../components/ArticleBody';
import { ArticlePills, TagLine } from '../components/ArticleLabels';
import {
  ChangesSinceConfirming,
  ConfirmationPanel,
  ConfirmationsRow,
} from '../components/ConfirmationPanel';
import { useArticle, useMarkRead } from '../hooks/articles';
import { useReact, useReactions } from '../hooks/reactions';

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

function ArticleReactions({ id }: { id: string }): ReactElement {
  return <SubjectReactions reactions={useReactions(id)} onReact={useReact(id)} />;
}

function useHandbook(id: string, openAt?: string, match?: string): Handbook {
  return useMemo(() => {
    const address = addressOf({ kind: 'article', id });
    const linkTo = (anchor: string): string => `${address}?heading=${encodeURIComponent(anchor)}`;
    return { openAt, match, linkTo, onCopyLink: copy };
  }, [id, openAt, match]);
}

type ArticleDetailProps = { article: Article } & Omit<ArticleRoutes['Article'], 'id'>;

function ArticleDetail({ article, entry, heading, match }: ArticleDetailProps): ReactElement {
  const { id, title, body, tags, can } = article;
  const handbook = useHandbook(id, heading, SearchText.safeParse(match).data);
  const isAskedAgain = article.awaitsConfirmation && article.confirmedRevision !== null;
  // Such a reader confirms right under the changes, and sees there that it is done.
  const [wasAskedAgain, setWasAskedAgain] = useState(false);
  if (isAskedAgain && !wasAskedAgain) setWasAskedAgain(true);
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
          <AudienceLine audience={article.audience} on="page" />
          {can.seeConfirmations && <ConfirmationsRow id={id} />}
          {isAskedAgain && <ChangesSinceConfirming article={article} />}
          {wasAskedAgain && <ConfirmationPanel article={article} />}
          <ArticleBody articleId={id} body={body} handbook={handbook} />
          <Files kind="article" thing={article} canAdd={can.edit} />
          <TagLine tags={tags} />
          {!wasAskedAgain && <ConfirmationPanel article={article} />}
          {article.status === 'published' && <ArticleReactions id={id} />}
        </>
      }
    />
  );
}

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { id, ...openAt } = route.params;
  return (
    <LoadedScreen query={useArticle(id)}>
      {(article) => <ArticleDetail article={article} {...openAt} />}
    </LoadedScreen>
  );
}
