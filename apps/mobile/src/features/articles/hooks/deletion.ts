import type { Article } from '@office/core/articles';
import { useTranslation } from 'react-i18next';

import { confirmed } from '@/components';

import { useDeleteArticle } from './articles';

interface Deletion {
  /** Deletes the article, once the member has confirmed it. */
  ask: (article: Article) => Promise<void>;
  hasBegun: boolean;
}

export function useDeletion(onDeleted: () => void): Deletion {
  const { t } = useTranslation('articles');
  const { mutate, isPending, isSuccess } = useDeleteArticle();

  async function ask({ id, title, status }: Article): Promise<void> {
    const isSure = await confirmed({
      title: t('deleting.title', { title }),
      message: t(`deleting.${status}`),
      action: t('actions.delete'),
      destructive: true,
    });
    if (isSure) mutate(id, { onSuccess: onDeleted });
  }

  return { ask, hasBegun: isPending || isSuccess };
}
