import {
  addPicture,
  BODY_LIMIT,
  replaceWithLink,
  selectedText,
  type Article,
  type Selected,
} from '@office/core/articles';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { choosePicture, TextField } from '@/components/form';
import { useIsWide } from '@/theme';

import { useAddPicture } from '../hooks/articles';
import type { ArticleEditor } from '../hooks/editor';
import { LinkDialog } from './LinkDialog';
import { Toolbar, type Formatting } from './Toolbar';

const PICTURE_SIDE = 1600;

type Range = Omit<Selected, 'text'>;

interface BodyFieldProps extends Pick<ArticleEditor, 'form'> {
  /** Gives the article, saving it first if it is new: a picture needs one to belong to. */
  storeArticle: () => Promise<Article | undefined>;
}

export function BodyField({ form, storeArticle }: BodyFieldProps): ReactElement {
  const { t } = useTranslation('articles');
  const isWide = useIsWide();
  const { height: windowHeight } = useWindowDimensions();
  const upload = useAddPicture();
  const range = useRef<Range>({ start: Infinity, end: Infinity });
  // Set only until the writer moves on: a box whose selection is always given fights the keyboard.
  const [imposed, setImposed] = useState<Range>();
  const [linkLabel, setLinkLabel] = useState<string>();

  function selected(): Selected {
    const text = form.getValues('body');
    const { start, end } = range.current;
    return { text, start: Math.min(start, text.length), end: Math.min(end, text.length) };
  }

  function apply(formatting: Formatting): void {
    const { text, ...next } = formatting(selected());
    form.setValue('body', text, { shouldDirty: true, shouldValidate: true });
    range.current = next;
    setImposed(next);
    form.setFocus('body');
  }

  async function insertPicture(): Promise<void> {
    const body = await choosePicture({ side: PICTURE_SIDE });
    const article = body && (await storeArticle());
    if (!article) return;
    upload.mutate(
      { id: article.id, body },
      { onSuccess: ({ id }) => apply((at) => addPicture(at, id, t('tools.picture'))) },
    );
  }

  return (
    <>
      <TextField
        multiline
        form={form}
        name="body"
        label={t('fields.body')}
        limit={BODY_LIMIT}
        style={{ height: windowHeight * (isWide ? 0.5 : 0.35) }}
        selection={imposed}
        onSelectionChange={({ nativeEvent }) => {
          range.current = nativeEvent.selection;
          setImposed(undefined);
        }}
        above={
          <Toolbar
            onFormat={apply}
            onLink={() => setLinkLabel(selectedText(selected()))}
            onPicture={insertPicture}
            isUploading={upload.isPending}
          />
        }
      />
      {linkLabel !== undefined && (
        <LinkDialog
          label={linkLabel}
          onAdd={(address, label) => apply((at) => replaceWithLink(at, address, label))}
          onClose={() => setLinkLabel(undefined)}
        />
      )}
    </>
  );
}
