import type { ArticleStatus } from '@office/core/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Fact, Row, Stack } from '@/components';
import { useDiscardGuard } from '@/components/form';

import type { Draft } from '../hooks/draft';
import type { ArticleEditor } from '../hooks/editor';
import { useSaveOnLeaving } from '../hooks/leaving';
import type { PictureUploads } from '../hooks/uploads';

interface ButtonsProps {
  /** The status that the save under way is giving the article. */
  savingAs: ArticleStatus | undefined;
  onSave: (status: ArticleStatus) => Promise<void>;
}

/** For a published article, whose readers see nothing of an edit until it is saved. */
export function SaveButton({
  form,
  files,
  savingAs,
  onSave,
}: ButtonsProps & Pick<ArticleEditor, 'form' | 'files'>): ReactElement {
  const { t } = useTranslation();
  useDiscardGuard(form, files.count > 0);
  return (
    <Button
      writes
      label={t('save')}
      busy={savingAs !== undefined}
      onPress={() => onSave('published')}
    />
  );
}

interface DraftButtonsProps extends ButtonsProps {
  draft: Draft;
  uploads: PictureUploads;
  isStored: boolean;
}

export function DraftButtons({
  draft,
  uploads,
  isStored,
  savingAs,
  onSave,
}: DraftButtonsProps): ReactElement {
  const { t } = useTranslation('articles');
  const isSaved = draft.isSaved && uploads.pendingIds.length === 0;
  const restingState = isStored ? 'editor.saved' : 'editor.savesItself';
  useSaveOnLeaving(draft, uploads, savingAs === 'published');

  return (
    <>
      <Fact
        icon={isSaved ? 'cloud-done-outline' : 'cloud-upload-outline'}
        text={t(isSaved ? restingState : 'editor.unsaved')}
      />
      <Row>
        <Stack fill>
          <Button
            writes
            kind="secondary"
            label={t('editor.saveDraft')}
            busy={savingAs === 'draft'}
            disabled={savingAs !== undefined}
            onPress={() => onSave('draft')}
          />
        </Stack>
        <Stack fill>
          <Button
            writes
            label={t('editor.publish')}
            busy={savingAs === 'published'}
            disabled={savingAs !== undefined}
            onPress={() => onSave('published')}
          />
        </Stack>
      </Row>
    </>
  );
}
