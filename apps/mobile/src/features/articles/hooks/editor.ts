import {
  NewArticle,
  type Article,
  type ArticleFields,
  type ArticleStatus,
} from '@office/core/articles';
import { EVERYONE } from '@office/core/audiences';
import { tidy } from '@office/core/common';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import { showSuccess } from '@/components';
import { NotSent, useEditor, type CheckedForm } from '@/components/form';
import { usePendingFiles, type PendingFiles } from '@/features/files';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { articlesService } from '../services/articles';
import { knownArticle, useCreateArticle, useEditArticle } from './articles';

export type ArticleValues = Required<ArticleFields> & { askAgain: boolean };

/** The article if it was stored, or the failure if a request was made in vain. */
interface Outcome {
  article?: Article;
  failure?: unknown;
}

export interface ArticleEditor {
  form: CheckedForm<ArticleValues>;
  files: PendingFiles;
  /** Submits the form, to keep a draft or to publish. */
  saveAs: (status: ArticleStatus) => Promise<Outcome>;
}

const BLANK: ArticleValues = {
  title: '',
  type: 'article',
  body: '',
  status: 'draft',
  tags: [],
  pinned: false,
  audience: EVERYONE,
  departmentIds: [],
  mustRead: false,
  askAgain: false,
};

const standInTitle = (): string => i18n.t('articles:editor.untitled');

/** A draft is saved before it has a title, under one that the form never shows. */
function titled<Values extends { title?: string }>(values: Values): Values {
  return values.title !== undefined && tidy(values.title) === ''
    ? { ...values, title: standInTitle() }
    : values;
}

function valuesOf(article: Article): ArticleValues {
  const { type, body, status, tags, pinned, audience, departmentIds, mustRead } = article;
  const title = status === 'draft' && article.title === standInTitle() ? '' : article.title;
  return {
    title,
    type,
    body,
    status,
    tags,
    pinned,
    audience,
    departmentIds,
    mustRead,
    askAgain: false,
  };
}

const FormValues = z.preprocess(
  (values: ArticleValues) => (values.status === 'draft' ? titled(values) : values),
  NewArticle,
);

/** The form stays open on a draft, and gives way to the article once that is published. */
export function useArticleEditor(
  stored: Article | undefined,
  preset?: Partial<ArticleValues>,
): ArticleEditor {
  const navigation = useAppNavigation();
  const createArticle = useCreateArticle();
  const editArticle = useEditArticle();
  const attempt = useRef<Outcome & { status?: ArticleStatus }>({});

  const files = usePendingFiles();
  // A draft has no Save for its files to wait for.
  useEffect(() => {
    if (files.count > 0 && stored?.status === 'draft') {
      files.attachTo({ kind: 'article', id: stored.id });
    }
  }, [files, stored]);

  function noteFailure(failure: unknown): never {
    attempt.current.failure = failure;
    throw failure;
  }

  const form = useEditor({
    schema: FormValues,
    initial: stored ? valuesOf(stored) : { ...BLANK, ...preset },
    unsentKey: `article:${stored?.id ?? 'new'}`,
    stored,
    valuesOf,
    create: (values) => createArticle.mutateAsync(titled(values)).catch(noteFailure),
    find: (id) => articlesService.get({ params: { id } }),
    staysOpenOn: () => true,
    async edit(changes) {
      // Saving a draft must neither change nor unpublish what has been published meanwhile.
      const isPublished = knownArticle(changes.id)?.status === 'published';
      if (isPublished && attempt.current.status === 'draft') throw new NotSent();
      return editArticle.mutateAsync(titled(changes)).catch(noteFailure);
    },
    onDone(article) {
      const { id, status, can } = article;
      attempt.current.article = article;
      files.attachTo({ kind: 'article', id });
      if (status === 'draft') return navigation.setParams({ id });
      if (stored?.status !== 'published') showSuccess(i18n.t('articles:editor.published'));
      if (can.edit) return navigation.popTo('Article', { id });
      showSuccess(i18n.t('articles:editor.shutOut'));
      navigation.popTo('Tabs', { screen: 'Articles' });
    },
  });

  async function saveAs(status: ArticleStatus): Promise<Outcome> {
    const outcome: typeof attempt.current = { status };
    attempt.current = outcome;
    form.setValue('status', status);
    await form.submit();
    attempt.current = {};
    return outcome;
  }

  return { form, files, saveAs };
}
