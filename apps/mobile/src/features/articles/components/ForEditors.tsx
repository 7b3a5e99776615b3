import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingHere } from '@/components';
import { StackScreen } from '@/components/screen';
import { useHolds } from '@/features/organization';

export function useIsEditor(): boolean {
  return useHolds('publish_article');
}

/** A screen that others reach only by its URL, and are then told why it is not for them. */
export function ForEditors({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('articles');
  const isEditor = useIsEditor();
  if (isEditor) return children;
  return (
    <StackScreen>
      <NothingHere
        icon="lock-closed-outline"
        title={t('editorsOnly.title')}
        hint={t('editorsOnly.hint')}
      />
    </StackScreen>
  );
}
