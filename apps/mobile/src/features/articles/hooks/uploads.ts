import { removePicture, type Article } from '@office/core/articles';
import { useRef, useState } from 'react';

import { preparePicture } from '@/components/form';
import type { LocalPicture } from '@/platform/picturePicker';

import { useAddPicture } from './articles';
import type { ArticleEditor } from './editor';

const PICTURE_SHAPE = { width: 1600 };

export interface PictureUploads {
  /** The pictures that the text names and the server does not have yet. */
  pendingIds: string[];
  /** Sends a picture under the id that the text names. If that fails, the text loses it again. */
  add: (id: string, picture: LocalPicture) => Promise<unknown>;
  /** Waits for those under way, and gives whether they all arrived. */
  finish: () => Promise<boolean>;
  /** Takes those under way out of the text. */
  abandon: () => void;
}

/** `storeArticle` gives the article, saving it first if it is new: a picture needs one to belong to. */
export function usePictureUploads(
  { form }: ArticleEditor,
  storeArticle: () => Promise<Article | undefined>,
): PictureUploads {
  const { mutateAsync } = useAddPicture();
  const underWay = useRef(new Map<string, Promise<boolean>>());
  const [pendingIds, setPendingIds] = useState<string[]>([]);

  function takeOutOfText(id: string): void {
    form.setValue('body', removePicture(form.getValues('body'), id), { shouldDirty: true });
  }

  async function send(id: string, picture: LocalPicture): Promise<boolean> {
    const data = await preparePicture(picture, PICTURE_SHAPE);
    const article = data && (await storeArticle());
    const stored =
      article && (await mutateAsync({ id: article.id, body: { id, data } }).catch(() => undefined));
    if (!stored && underWay.current.has(id)) takeOutOfText(id);
    underWay.current.delete(id);
    setPendingIds([...underWay.current.keys()]);
    return Boolean(stored);
  }

  function add(id: string, picture: LocalPicture): Promise<boolean> {
    const sending = send(id, picture);
    setPendingIds([...underWay.current.set(id, sending).keys()]);
    return sending;
  }

  async function finish(): Promise<boolean> {
    return (await Promise.all(underWay.current.values())).every(Boolean);
  }

  function abandon(): void {
    for (const id of underWay.current.keys()) takeOutOfText(id);
    underWay.current.clear();
  }

  return { pendingIds, add, finish, abandon };
}
