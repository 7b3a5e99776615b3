import type { Article, ArticleStatus } from '@office/core/articles';
import { isSame } from '@office/core/common';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useOnline } from '@/api/connection';
import { failedWith, isUnanswered } from '@/api/failure';
import { hideFailure } from '@/components';

import type { ArticleEditor } from './editor';

const PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

export interface Draft {
  isSaved: boolean;
  /** Whether a save has a chance: there is a connection, and no refusal or conflict. */
  isDue: boolean;
  /** Saves as soon as no other save is under way. Gives the article if it was stored. */
  save: (status: ArticleStatus) => Promise<Article | undefined>;
}

interface Order {
  status: ArticleStatus;
  settle: (article: Article | undefined) => void;
}

function isSameContent(one: object | undefined, other: object): boolean {
  return isSame({ ...one, status: undefined }, { ...other, status: undefined });
}

/** While the article `isDraft`, saves it at each pause in typing, and again if that fails. */
export function useDraft({ form, saveAs }: ArticleEditor, isDraft: boolean): Draft {
  const online = useOnline();
  const values = useWatch({ control: form.control });
  const { defaultValues: storedValues } = useFormState({ control: form.control });
  const [refused, setRefused] = useState<object>();
  const [failures, setFailures] = useState(0);
  const [[order], setOrders] = useState<Order[]>([]);
  const [isBusy, setBusy] = useState(false);

  const isSaved = isSameContent(storedValues, values);
  // A refusal would only come again, and a conflict is for the writer to settle.
  const isDue = isDraft && !isSaved && online && !form.conflicts && !isSameContent(refused, values);

  const saveNow = useEffectEvent(async () => {
    setBusy(true);
    const status = order?.status ?? 'draft';
    form.setValue('status', status);
    // Submitting moves the focus to a field in error, which only a save by hand may do.
    const { article, failure } = order || (await form.trigger()) ? await saveAs(status) : {};
    const mayPass = !article && (isUnanswered(failure) || failedWith(failure, 'busy', 'too_many'));
    setFailures(mayPass ? failures + 1 : 0);
    if (!order && mayPass) hideFailure();
    if (!order && !mayPass && !article) setRefused(values);
    setOrders((orders) => orders.filter((each) => each !== order));
    order?.settle(article);
    setBusy(false);
  });

  useEffect(() => {
    if (isBusy || !(order || isDue)) return;
    const pause = order ? 0 : Math.min(PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
    const timer = setTimeout(() => void saveNow(), pause);
    return () => clearTimeout(timer);
  }, [isBusy, order, isDue, failures, values]);

  const save: Draft['save'] = (status) =>
    new Promise((settle) => setOrders((orders) => [...orders, { status, settle }]));

  return { isSaved, isDue, save };
}
