import { NewArticle, type Article, type ArticleFields } from '@office/core/articles';
import { useRef } from 'react';
import { z } from 'zod';

import { showSuccess } from '@/components';
import { useEditor, type CheckedForm } from '@/components/form';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useCreateArticle, useEditArticle } from './articles';

export type ArticleValues = Required<ArticleFields>;

export interface ArticleEditor {
  form: CheckedForm<ArticleValues>;
  /** Submits the form, and gives the article if it was stored. */
  send: () => Promise<Article | undefined>;
}

const BLANK: ArticleValues = {
  title: '',
  type: 'article',
  body: '',
  status: 'draft',
  tags: [],
  pinned: false,
  departmentIds: [],
  mustRead: false,
};

const standInTitle = (): string => i18n.t('articles:editor.untitled');

/** A draft is saved before it has a title, under one that the form never shows. */
function titled<Values extends { title?: string }>(values: Values): Values {
  return values.title?.trim() === '' ? { ...values, title: standInTitle() } : values;
}

function valuesOf(article: Article): ArticleValues {
  const { type, body, status, tags, pinned, departmentIds, mustRead } = article;
  const title = status === 'draft' && article.title === standInTitle() ? '' : article.title;
  return { title, type, body, status, tags, pinned, departmentIds, mustRead };
}

const FormValues = z.preprocess(
  (values: ArticleValues) => (values.status === 'draft' ? titled(values) : values),
  NewArticle,
);

/** The form stays open on a draft, and gives way to the article once that is published. */
export function useArticleEditor(stored: Article | undefined): ArticleEditor {
  const navigation = useAppNavigation();
  const createArticle = useCreateArticle();
  const editArticle = useEditArticle();
  const outcome = useRef<Article>(undefined);

  const form = useEditor({
    schema: FormValues,
    initial: stored ? valuesOf(stored) : BLANK,
    unsentKey: `article:${stored?.id ?? 'new'}`,
    stored,
    valuesOf,
    create: (values) => createArticle.mutateAsync(titled(values)),
    edit: (changes) => editArticle.mutateAsync(titled(changes)),
    onDone(article) {
      const { id, status } = article;
      outcome.current = article;
      if (status === 'draft') return navigation.setParams({ id });
      if (stored?.status !== 'published') showSuccess(i18n.t('articles:editor.published'));
      if (navigation.isFocused()) navigation.popTo('Article', { id });
    },
  });

  async function send(): Promise<Article | undefined> {
    outcome.current = undefined;
    await form.submit();
    return outcome.current;
  }

  return { form, send };
}
