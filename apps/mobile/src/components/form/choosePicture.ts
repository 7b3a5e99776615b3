import type { PictureUpload } from '@office/core/pictures';

import { showFailure } from '@/components';
import { i18n } from '@/i18n';
import { pickPicture, type Shape } from '@/platform/picturePicker';

/** Null if the member cancels, or has been told that the picture can't be read. */
export function choosePicture(shape: Shape): Promise<PictureUpload | null> {
  return pickPicture(shape).catch(() => {
    showFailure(i18n.t('unreadablePicture'));
    return null;
  });
}
