import { tidy } from '@office/core/common';
import { entryText, type Entry, type Writing } from '@office/core/threads';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { failedWith, RequestFailure } from '@/api/failure';
import { usePendingFiles, type PendingFiles } from '@/features/files';
import { useUnsentText } from '@/hooks/useUnsentText';
import { i18n } from '@/i18n';

import { useAddEntry, type ThreadRef } from './entries';

/** It names the entry that it replies to, and holds none of that entry's text. */
interface Draft extends Writing {
  quoted?: Pick<Entry, 'id' | 'number'>;
  /** The last try at sending. Every later try uses its id, so the entry is stored once. */
  tried?: { id: string; text: string };
}

interface DraftState {
  draft: Draft;
  files: PendingFiles;
  error: string | undefined;
  sending: boolean;
  change: (changes: Partial<Draft>) => void;
  send: () => void;
}

function fromKept(kept: string): Draft {
  return kept ? (JSON.parse(kept) as Draft) : { text: '', labels: [] };
}

/** An emptied box begins another entry. */
function toKept({ text, quoted, ...rest }: Draft): string {
  if (text) return JSON.stringify({ text, quoted, ...rest });
  return quoted ? JSON.stringify({ text, quoted, labels: [] }) : '';
}

/** What was typed while the entry was on its way stays in the box. */
function leftOver({ text, labels, tried }: Draft): Draft {
  return {
    text: tried && text.startsWith(tried.text) ? text.slice(tried.text.length) : text,
    labels,
  };
}

/** The entry being written in a thread's box. It stays until it is known to be stored. */
export function useDraft(
  thread: ThreadRef,
  entries: Entry[],
  onSent: (entry: Entry) => void,
): DraftState {
  const subject = { kind: thread.kind.subjectKind, id: thread.subjectId };
  const key = `entry:${subject.kind}:${subject.id}`;
  const [kept, keep] = useUnsentText(key);
  const files = usePendingFiles(key);
  const [error, setError] = useState<string>();
  const add = useAddEntry(thread);
  const draft = fromKept(kept);
  const { text, quoted, tried } = draft;

  // The thread may show the entry although the answer to its request was lost.
  const sent = tried && text.startsWith(tried.text) ? tried.text : text;
  const stored =
    tried &&
    (add.data?.id === tried.id
      ? add.data
      : entries.find((entry) => entry.id === tried.id && entry.text === tidy(sent)));
  const attachFiles = ({ number }: Entry): void =>
    files.attachTo({ ...subject, entryNumber: number });
  const onStored = useEffectEvent(attachFiles);
  useEffect(() => {
    if (!stored) return;
    onStored(stored);
    keep(toKept(leftOver(fromKept(kept))));
  }, [stored, kept, keep]);

  function change(changes: Partial<Draft>): void {
    setError(undefined);
    keep(toKept({ ...draft, ...changes }));
  }

  function send(): void {
    if (add.isPending) return;
    // An entry of files alone is given words, since quotes, previews and notices show its text.
    const words =
      tidy(text) || files.count === 0 ? text : i18n.t('threads:onlyFiles', { count: files.count });
    const checked = entryText(thread.kind.limit).safeParse(words);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    const id = tried && !failedWith(add.error, 'removed') ? tried.id : randomUUID();
    change({ text: words, tried: { id, text: words } });
    const adding = add.mutateAsync(
      { id, text: checked.data, quotedId: quoted?.id ?? null },
      {
        onSuccess: onSent,
        onError: (failure) =>
          setError(failure instanceof RequestFailure ? failure.fields.text : undefined),
      },
    );
    // Not in `onSuccess`, which does not run once the screen has been left.
    adding.then(attachFiles, () => undefined);
  }

  return { draft, files, error, sending: add.isPending, change, send };
}
