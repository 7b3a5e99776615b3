import type { ArticleSummary, ArticleType } from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row, Text, type IconName } from '@/components';
import type { Tone } from '@/theme';

const TYPE_LOOKS: Record<ArticleType, { tone: Tone; icon: IconName }> = {
  article: { tone: 'neutral', icon: 'document-text-outline' },
  announcement: { tone: 'accent', icon: 'megaphone-outline' },
  news: { tone: 'info', icon: 'newspaper-outline' },
};

export function ArticlePills({ article }: { article: ArticleSummary }): ReactElement {
  const { t } = useTranslation('articles');
  const { type, status, pinned, awaitsConfirmation } = article;
  return (
    <Row wrap>
      <Pill label={t(`types.${type}.one`)} {...TYPE_LOOKS[type]} />
      {status === 'draft' && <Pill label={t('editor.draft')} tone="inProgress" />}
      {status === 'published' && pinned && <Pill label={t('pinned')} icon="pin" />}
      {awaitsConfirmation && <Pill label={t('mustRead')} tone="toDo" icon="alert-circle" />}
    </Row>
  );
}

export function TagLine({ tags }: { tags: string[] }): ReactElement | null {
  const { t } = useTranslation('articles');
  if (tags.length === 0) return null;
  return (
    <Row wrap>
      {tags.map((name) => (
        <Text key={name} variant="metaStrong" color="muted">
          {t('tags.shown', { name })}
        </Text>
      ))}
    </Row>
  );
}
