import { ArticleType, type Article } from '@office/core/articles';
import { TITLE_LIMIT } from '@office/core/common';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Segments } from '@/components';
import { SelectField, SwitchField, TextField } from '@/components/form';
import { DetailTitle, Footer, Scroll, StackScreen } from '@/components/screen';
import { DepartmentsField } from '@/features/organization';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, layout, space, useIsWide } from '@/theme';

import { useDeletion } from '../hooks/deletion';
import { useDraft } from '../hooks/draft';
import { useArticleEditor, type ArticleEditor } from '../hooks/editor';
import { ArticleBody } from './ArticleBody';
import { BodyField } from './BodyField';
import { DraftButtons, SaveButton } from './EditorButtons';
import { TagsField } from './TagsField';

const PANES = ['write', 'preview'] as const;

type FormProps = Pick<ArticleEditor, 'form'>;

function Settings({ form }: FormProps): ReactElement {
  const { t } = useTranslation('articles');
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <>
      <SelectField
        form={form}
        name="type"
        label={t('fields.type')}
        options={ArticleType.options.map((value) => ({
          value,
          label: t(`types.${value}.one`),
          detail: t(`types.${value}.hint`),
        }))}
      />
      {type === 'announcement' && (
        <>
          <DepartmentsField
            form={form}
            name="departmentIds"
            label={t('fields.departments')}
            placeholder={t('everyone')}
            hint={t('fields.departmentsHint')}
          />
          <SwitchField
            form={form}
            name="mustRead"
            label={t('fields.mustRead')}
            hint={t('fields.mustReadHint')}
          />
        </>
      )}
      <TagsField form={form} />
      <SwitchField form={form} name="pinned" label={t('fields.pinned')} />
    </>
  );
}

function Preview({ form, articleId }: FormProps & { articleId?: string }): ReactElement {
  const { t } = useTranslation('articles');
  const [title, body] = useWatch({ control: form.control, name: ['title', 'body'] });
  const shownBody = useDeferredValue(body);
  return (
    <Scroll>
      <DetailTitle>{title.trim() || t('editor.untitled')}</DetailTitle>
      <ArticleBody articleId={articleId} body={shownBody.trim() || t('editor.nothingYet')} />
    </Scroll>
  );
}

/** The fields and the preview: side by side when there is room, and otherwise one at a time. */
export function ArticleForm({ stored }: { stored?: Article }): ReactElement {
  const { t } = useTranslation('articles');
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [openedAsDraft] = useState(stored?.status !== 'published');
  const isDraft = openedAsDraft && stored?.status !== 'published';
  const editor = useArticleEditor(stored);
  const { form } = editor;
  const deletion = useDeletion(() => {
    form.forget();
    navigation.popTo('Tabs', { screen: 'Articles' });
  });
  const draft = useDraft(editor, isDraft && !deletion.hasBegun);
  const { errors } = useFormState({ control: form.control });
  const [chosenPane, setPane] = useState<(typeof PANES)[number]>('write');
  const pane = errors.title || errors.body ? 'write' : chosenPane;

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
            <TextField
              form={form}
              name="title"
              label={t('fields.title')}
              limit={TITLE_LIMIT}
              autoFocus={!stored}
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('body')}
            />
            <BodyField form={form} storeArticle={async () => stored ?? draft.save('draft')} />
            <Settings form={form} />
          </Scroll>
        </View>
        {(isWide || pane === 'preview') && (
          <View
            role="region"
            aria-label={t('editor.preview')}
            style={[layout.fill, isWide && styles.beside]}
          >
            <Preview form={form} articleId={stored?.id} />
          </View>
        )}
      </View>
      <Footer>
        {isDraft ? (
          <DraftButtons form={form} draft={draft} isStored={stored !== undefined} />
        ) : (
          <SaveButton form={form} />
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
