import type { Article, ArticleStatus } from '@office/core/articles';
import { changedFields, isEmpty } from '@office/core/common';
import { usePreventRemove } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useOnline } from '@/api/connection';
import { confirmedDiscard } from '@/components/form';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { ArticleEditor } from './editor';

const PAUSE_MS = 1000;

export interface Draft {
  isSaved: boolean;
  /** The status that a save by hand is giving the article. */
  savingAs: ArticleStatus | undefined;
  /** Saves as soon as no other save is under way. Gives the article if it was stored. */
  save: (status: ArticleStatus) => Promise<Article | undefined>;
}

interface Order {
  status: ArticleStatus;
  settle: (article: Article | undefined) => void;
}

function isSameContent(one: object, other: object): boolean {
  return isEmpty(changedFields(one, { ...other, status: undefined }));
}

/** While the article `isDraft`, saves it at each pause in typing and as its screen is left. */
export function useDraft({ form, send }: ArticleEditor, isDraft: boolean): Draft {
  const navigation = useAppNavigation();
  const online = useOnline();
  const values = useWatch({ control: form.control });
  const [saved, setSaved] = useState<object>(values);
  const [refused, setRefused] = useState<object>({});
  const [order, setOrder] = useState<Order>();
  const [isBusy, setBusy] = useState(false);

  const isSaved = isSameContent(saved, values);
  // A refusal would only come again, and a conflict is for the writer to settle.
  const isDue = isDraft && !isSaved && online && !form.conflicts && !isSameContent(refused, values);

  const saveNow = useEffectEvent(async () => {
    setBusy(true);
    form.setValue('status', order?.status ?? 'draft');
    // Submitting moves the focus to a field in error, which only a save by hand may do.
    const article = order || (await form.trigger()) ? await send() : undefined;
    if (article) setSaved(values);
    else if (!order && onlineManager.isOnline()) setRefused(values);
    if (order) setOrder(undefined);
    order?.settle(article);
    setBusy(false);
  });

  useEffect(() => {
    if (isBusy || !(order || isDue)) return;
    const timer = setTimeout(() => void saveNow(), order ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isBusy, order, isDue, values]);

  const save: Draft['save'] = (status) => new Promise((settle) => setOrder({ status, settle }));

  usePreventRemove(isDraft && !isSaved && !order, ({ data }) => {
    void (async () => {
      const isKept = isDue && (await save('draft'));
      if (isKept || (await confirmedDiscard(form))) navigation.dispatch(data.action);
    })();
  });

  return { isSaved, savingAs: order?.status, save };
}
