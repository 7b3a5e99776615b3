import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Fact, Row, showSuccess, Stack } from '@/components';
import { ConflictNotice, SubmitButton, useDiscardGuard } from '@/components/form';
import { useGoBack } from '@/navigation/useGoBack';

import type { Draft } from '../hooks/draft';
import type { ArticleEditor } from '../hooks/editor';

/** For a published article, whose readers see nothing of an edit until it is saved. */
export function SaveButton({ form }: Pick<ArticleEditor, 'form'>): ReactElement {
  useDiscardGuard(form);
  return (
    <>
      <ConflictNotice form={form} />
      <SubmitButton form={form} />
    </>
  );
}

interface DraftButtonsProps extends Pick<ArticleEditor, 'form'> {
  draft: Draft;
  isStored: boolean;
}

export function DraftButtons({ form, draft, isStored }: DraftButtonsProps): ReactElement {
  const { t } = useTranslation('articles');
  const goBack = useGoBack();
  const { isSaved, savingAs, save } = draft;
  const restingState = isStored ? 'editor.saved' : 'editor.savesItself';

  async function saveAndClose(): Promise<void> {
    if (!(await save('draft'))) return;
    showSuccess(t('editor.inDrafts'));
    goBack();
  }

  return (
    <>
      <ConflictNotice form={form} />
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
            onPress={saveAndClose}
          />
        </Stack>
        <Stack fill>
          <Button
            writes
            label={t('editor.publish')}
            busy={savingAs === 'published'}
            disabled={savingAs !== undefined}
            onPress={() => save('published')}
          />
        </Stack>
      </Row>
    </>
  );
}
