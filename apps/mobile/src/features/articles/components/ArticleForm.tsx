import type { Article, ArticleStatus } from '@office/core/articles';
import { TITLE_LIMIT } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, IconButton, Segments, showSuccess, Waiting } from '@/components';
import { ConflictNotice, TextField } from '@/components/form';
import { Footer, Scroll, StackScreen } from '@/components/screen';
import { Files } from '@/features/files';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';
import { useWhenInView } from '@/navigation/useWhenInView';
import { colors, layout, space, useIsWide } from '@/theme';

import { useDeletion } from '../hooks/deletion';
import { useDraft } from '../hooks/draft';
import { useArticleEditor, type ArticleValues } from '../hooks/editor';
import { usePictureUploads } from '../hooks/uploads';
import { ArticlePreview } from './ArticlePreview';
import { ArticleSettings, AskAgainSwitch } from './ArticleSettings';
import { BodyField } from './BodyField';
import { DraftButtons, SaveButton } from './EditorButtons';

const PANES = ['write', 'preview'] as const;

interface ArticleFormProps {
  stored?: Article;
  /** What a new article starts with. */
  preset?: Partial<ArticleValues>;
  /** The server no longer shows the article to this member. */
  isGone: boolean;
}

/** The fields and the preview: side by side when there is room, and otherwise one at a time. */
export function ArticleForm({ stored, preset, isGone }: ArticleFormProps): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const whenInView = useWhenInView();
  const isWide = useIsWide();
  const status = stored?.status ?? 'draft';
  const isDraft = status === 'draft';
  const [openedAs] = useState(status);
  const [hasStatusChanged, setStatusChanged] = useState(false);
  if (status !== openedAs && !hasStatusChanged) setStatusChanged(true);
  const [savingAs, setSavingAs] = useState<ArticleStatus>();
  const editor = useArticleEditor(stored, preset);
  const { form, files } = editor;
  const deletion = useDeletion(() => {
    form.forget();
    whenInView(() => navigation.popTo('Tabs', { screen: 'Articles' }));
  });
  const draft = useDraft(editor, isDraft && !deletion.hasBegun);
  const uploads = usePictureUploads(editor, async () => stored ?? draft.save('draft'));
  const { errors } = useFormState({ control: form.control });
  const [chosenPane, setPane] = useState<(typeof PANES)[number]>('write');
  const pane = errors.title || errors.body ? 'write' : chosenPane;
  const meanwhile = isGone ? 'gone' : hasStatusChanged && status !== savingAs && status;

  async function saveByHand(as: ArticleStatus): Promise<void> {
    setSavingAs(as);
    const saved = (await uploads.finish()) && (await draft.save(as));
    setSavingAs(undefined);
    if (!saved || as === 'published') return;
    showSuccess(t('editor.inDrafts'));
    goBack();
  }

  return (
    <StackScreen
      title={t(isDraft ? 'editor.draft' : 'editor.edit')}
      fullWidth={isWide}
      actions={
        isDraft &&
        stored && (
          <IconButton
            writes
            icon="trash-outline"
            label={t('editor.deleteDraft')}
            onPress={() => deletion.ask(stored)}
          />
        )
      }
    >
      {!isWide && (
        <View style={[layout.readable, layout.gutter, styles.switcher]}>
          <Segments
            options={PANES.map((value) => ({ value, label: t(`editor.${value}`) }))}
            value={pane}
            onChange={(chosen) => {
              form.clearErrors();
              setPane(chosen);
            }}
          />
        </View>
      )}
      <View style={styles.panes}>
        <View style={[layout.fill, !isWide && pane !== 'write' && styles.hidden]}>
          <Scroll>
            <Waiting value={savingAs !== undefined}>
              <TextField
                form={form}
                name="title"
                label={t('fields.title')}
                limit={TITLE_LIMIT}
                autoFocus={!stored}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('body')}
              />
              <BodyField form={form} uploads={uploads} />
              <Files kind="article" thing={stored} pending={files} />
              <ArticleSettings form={form} stored={stored} />
            </Waiting>
          </Scroll>
        </View>
        {(isWide || pane === 'preview') && (
          <View
            role="region"
            aria-label={t('editor.preview')}
            style={[layout.fill, isWide && styles.beside]}
          >
            <ArticlePreview form={form} articleId={stored?.id} pendingIds={uploads.pendingIds} />
          </View>
        )}
      </View>
      <Footer>
        {meanwhile && <Banner icon="alert-circle-outline" message={t(`meanwhile.${meanwhile}`)} />}
        <ConflictNotice form={form} />
        {stored && <AskAgainSwitch form={form} stored={stored} />}
        {!isDraft && (
          <SaveButton form={form} files={files} savingAs={savingAs} onSave={saveByHand} />
        )}
        {isDraft && !deletion.hasBegun && (
          <DraftButtons
            {...{ draft, uploads, savingAs }}
            isStored={stored !== undefined}
            onSave={saveByHand}
          />
        )}
      </Footer>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingBottom: space.small },
  panes: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  beside: { borderLeftWidth: 1, borderColor: colors.control },
});
