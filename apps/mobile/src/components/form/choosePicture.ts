import type { PictureUpload } from '@office/core/pictures';
import { randomUUID } from 'expo-crypto';

import { showFailure } from '@/components';
import { i18n } from '@/i18n';
import {
  pickPicture,
  shrinkPicture,
  type LocalPicture,
  type Shape,
} from '@/platform/picturePicker';

function refuse(): undefined {
  showFailure(i18n.t('unreadablePicture'));
}

// Each of these gives nothing if the member cancels, or has been told that the picture is unreadable.

export function chooseLocalPicture(): Promise<LocalPicture | undefined> {
  return pickPicture().catch(refuse);
}

export function preparePicture(picture: LocalPicture, shape: Shape): Promise<string | undefined> {
  return shrinkPicture(picture, shape).catch(refuse);
}

export async function choosePicture(shape: Shape): Promise<PictureUpload | undefined> {
  const picture = await chooseLocalPicture();
  const data = picture && (await preparePicture(picture, shape));
  return data ? { id: randomUUID(), data } : undefined;
}
