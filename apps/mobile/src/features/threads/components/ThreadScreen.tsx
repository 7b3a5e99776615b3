import { EntryNumber } from '@office/core/subjects';
import type { Entry } from '@office/core/threads';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirmed, Spinner } from '@/components';
import { StackScreen } from '@/components/screen';
import { copyLinkAction, MadeFromThis, useMakeTask, useOrigins } from '@/features/links';
import { layout } from '@/theme';

import { useDeleteEntry, useReactToEntry, type ThreadRef } from '../hooks/entries';
import { usePlace, type Stretch } from '../hooks/place';
import { Composer, type ComposerHandle, type ComposerProps } from './Composer';
import { EditEntryDialog } from './EditEntryDialog';
import type { EntryActions } from './EntryCard';
import { EntryList } from './EntryList';
import { wordsOf } from './EntryText';
import { JumpButtons } from './JumpButtons';

interface ThreadProps extends ThreadRef {
  /** The subject's detail, which scrolls with the entries. */
  header: ReactNode;
  /** Stands over the entries, in place of the name of their kind. */
  heading?: string;
  box?: Pick<ComposerProps, 'label' | 'autoFocus'>;
  /** The number of an entry to open at and outline, as a link gives it. */
  openAt?: string;
  /** The entry to open at without such a link. */
  resumeAt?: number;
  /** A line marks the entries from this one as unread. */
  unreadFrom?: number | null;
  onView?: (inView: Stretch | undefined) => void;
  entryActions?: EntryActions['more'];
  /** Says whether the top of the header is scrolled out of view. */
  onTitleHidden: (hidden: boolean) => void;
}

function Thread({
  kind,
  subjectId,
  header,
  heading,
  box,
  openAt,
  resumeAt,
  unreadFrom,
  onView,
  entryActions,
  onTitleHidden,
}: ThreadProps): ReactElement {
  const { t } = useTranslation('threads');
  const { entryKind } = kind;
  const thread = useMemo(() => ({ kind, subjectId }), [kind, subjectId]);
  const linked = EntryNumber.safeParse(openAt).data;
  const place = usePlace(thread, { number: linked ?? resumeAt, marked: linked !== undefined });
  const { query, entries, inView, jumpTo } = place;
  const { closed = null, madeCount = 0 } = query.data?.pages[0] ?? {};
  const composer = useRef<ComposerHandle>(null);
  const [editing, setEditing] = useState<Entry>();
  const reactToEntry = useReactToEntry(thread);
  const deleteEntry = useDeleteEntry(thread);
  const subject = { kind: kind.subjectKind, id: subjectId };
  const { made } = useOrigins(subject, madeCount > 0);
  const makeTask = useMakeTask();
  useEffect(() => onView?.(inView), [onView, inView]);

  const actions: EntryActions = {
    reply: closed ? undefined : (entry) => composer.current?.replyTo(entry),
    react: closed ? undefined : ({ id }, change) => reactToEntry.mutate({ id, ...change }),
    edit: setEditing,
    more(entry) {
      const origin = { ...subject, entryNumber: entry.number };
      const task = makeTask.actionFor({ origin, text: wordsOf(entry) });
      return [task, copyLinkAction(origin), ...(entryActions?.(entry) ?? [])];
    },
    show: ({ number }) => jumpTo({ number, marked: true }),
    async remove({ id }) {
      const question = { title: t(`${entryKind}.deleting`), message: t('deletingHint') };
      if (await confirmed({ ...question, action: t('delete'), destructive: true })) {
        deleteEntry.mutate(id);
      }
    },
  };

  return (
    <>
      <View style={layout.fill}>
        {place.isOpening ? (
          <Spinner />
        ) : (
          <EntryList
            key={place.generation}
            place={place}
            subject={subject}
            entryKind={entryKind}
            header={
              <>
                {header}
                <MadeFromThis links={made.filter(({ entryNumber }) => entryNumber === null)} />
              </>
            }
            made={made}
            heading={heading}
            unreadFrom={unreadFrom}
            actions={actions}
            onTitleHidden={onTitleHidden}
          />
        )}
        {entries && <JumpButtons place={place} entryKind={entryKind} />}
      </View>
      <Composer
        {...box}
        ref={composer}
        thread={thread}
        entries={entries ?? []}
        closed={closed}
        jumpTo={jumpTo}
      />
      {makeTask.dialog}
      {editing && (
        <EditEntryDialog
          thread={thread}
          entry={entries?.find(({ id }) => id === editing.id) ?? editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

interface ThreadScreenProps extends Omit<ThreadProps, 'onTitleHidden'> {
  /** Stands beside the way back once the header has scrolled away. */
  title: string;
  actions: ReactNode;
}

/** A subject's detail, with its comments or posts under it and the box beneath. */
export function ThreadScreen({ title, actions, ...thread }: ThreadScreenProps): ReactElement {
  const [titleHidden, setTitleHidden] = useState(false);
  return (
    <StackScreen caption={titleHidden ? title : undefined} actions={actions}>
      <Thread key={thread.subjectId} {...thread} onTitleHidden={setTitleHidden} />
    </StackScreen>
  );
}
