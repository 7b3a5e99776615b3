import type { Article } from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ListRow, Text } from '@/components';
import { Changes } from '@/components/markdown';
import { formatDayAndTime } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useConfirmArticle } from '../hooks/articles';
import { useConfirmations } from '../hooks/confirmations';
import { useConfirmedRevision } from '../hooks/revisions';

/** For an editor: how far the confirmations have come. */
export function ConfirmationsRow({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const { data } = useConfirmations(id);
  return (
    <ListRow
      lead="checkmark-done-outline"
      title={t('confirmations.title')}
      detail={data && t('confirmations.tally', { confirmed: data.confirmed, asked: data.asked })}
      onPress={() => navigation.navigate('Confirmations', { id })}
    />
  );
}

/** For a reader who is asked again. */
export function ChangesSinceConfirming({ article }: { article: Article }): ReactElement | null {
  const { t } = useTranslation('articles');
  const { data: confirmed } = useConfirmedRevision(article);
  if (!confirmed) return null;
  return (
    <Card>
      <Text variant="strong" role="heading" aria-level={2}>
        {t('confirming.changes')}
      </Text>
      <Changes plain before={confirmed} after={article} />
    </Card>
  );
}

/** For a reader who is asked to confirm. It stands where they finish reading. */
export function ConfirmationPanel({ article }: { article: Article }): ReactElement | null {
  const { t } = useTranslation('articles');
  const confirm = useConfirmArticle();
  const { id, revision, confirmedAt, awaitsConfirmation } = article;

  if (confirmedAt) {
    const message = t('confirming.done', { when: formatDayAndTime(confirmedAt) });
    return <Banner tone="done" icon="checkmark-circle" message={message} />;
  }
  if (!awaitsConfirmation) return null;
  return (
    <Card>
      <Text variant="strong">{t('confirming.title')}</Text>
      <Text color="muted">{t('confirming.hint')}</Text>
      <Button
        writes
        icon="checkmark"
        label={t('confirming.action')}
        busy={confirm.isPending}
        onPress={() => confirm.mutate({ id, revision })}
      />
    </Card>
  );
}
