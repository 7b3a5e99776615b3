import type { Article } from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, confirmed, IconButton, nameOf, showSuccess } from '@/components';
import { copyLinkAction } from '@/features/links';
import { useMembership } from '@/features/organization';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { useEditArticle } from '../hooks/articles';
import { useDeletion } from '../hooks/deletion';

export function ArticleActions({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const editArticle = useEditArticle();
  const deletion = useDeletion(goBack);
  const { id, version, author, status, pinned, can } = article;
  const isMine = useMembership().member.id === author.id;

  async function unpublish(): Promise<void> {
    const whose = isMine ? 'mine' : author.status;
    const isSure = await confirmed({
      title: t('unpublishing.title'),
      message: t(`unpublishing.${whose}`, { name: nameOf(author) }),
      action: t('actions.unpublish'),
      destructive: true,
    });
    const onSuccess = (): void => {
      goBack();
      showSuccess(t('unpublishing.done'));
    };
    if (isSure) editArticle.mutate({ id, version, status: 'draft' }, { onSuccess });
  }

  return (
    <>
      {can.edit && (
        <IconButton
          icon="pencil"
          label={t('editor.edit')}
          onPress={() => navigation.navigate('EditArticle', { id })}
        />
      )}
      <ActionMenu
        label={t('actions.title')}
        actions={[
          copyLinkAction({ kind: 'article', id }),
          can.edit &&
            status === 'published' && {
              icon: 'pin-outline',
              label: t(pinned ? 'actions.unpin' : 'actions.pin'),
              writes: true,
              onPress: () => editArticle.mutate({ id, version, pinned: !pinned }),
            },
          can.edit &&
            article.revision > 0 && {
              icon: 'time-outline',
              label: t('revisions.title'),
              onPress: () => navigation.navigate('Revisions', { id }),
            },
          can.unpublish && {
            icon: 'eye-off-outline',
            label: t('actions.unpublish'),
            writes: true,
            onPress: unpublish,
          },
          can.delete && {
            icon: 'trash-outline',
            label: t('actions.delete'),
            destructive: true,
            writes: true,
            onPress: () => deletion.ask(article),
          },
        ]}
      />
    </>
  );
}
