import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmed, showSuccess } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { Draft } from './draft';
import type { PictureUploads } from './uploads';

/** Saves a draft as its screen is left. If the server can't take it, it stays on the device. */
export function useSaveOnLeaving(
  draft: Draft,
  uploads: PictureUploads,
  isPublishing: boolean,
): void {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const isUploading = uploads.pendingIds.length > 0;

  async function mayLeave(): Promise<boolean> {
    if (isUploading) {
      const isSure = await confirmed({
        title: t('uploading.title'),
        action: t('uploading.leave'),
        cancelLabel: t('uploading.wait'),
        destructive: true,
      });
      if (!isSure) return false;
      uploads.abandon();
    }
    const isStored = (draft.isDue || isUploading) && (await draft.save('draft'));
    if (!isStored) showSuccess(t('editor.keptHere'));
    return true;
  }

  usePreventRemove(isUploading || (!draft.isSaved && !isPublishing), ({ data }) => {
    void mayLeave().then((leaves) => leaves && navigation.dispatch(data.action));
  });
}
