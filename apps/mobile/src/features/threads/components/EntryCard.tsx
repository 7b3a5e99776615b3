import type { SubjectRef } from '@office/core/subjects';
import type { Entry, Quote, ReactionChange, ThreadKind } from '@office/core/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  Avatar,
  Card,
  Fact,
  IconButton,
  nameOf,
  Row,
  Text,
  type MenuAction,
} from '@/components';
import { FileList, Uploads } from '@/features/files';
import { formatDayAndTime } from '@/i18n/dates';
import { rowActions } from '@/platform/hover';
import { colors, radius, size, space } from '@/theme';

import { useShownReactions } from '../hooks/reactions';
import { EntryText, previewOf } from './EntryText';
import { QuoteBlock } from './QuoteBlock';
import { ReactionBar, ReactionPicker } from './Reactions';

export interface EntryActions {
  /** These two are left out while the thread is closed. */
  reply?: (entry: Entry) => void;
  react?: (entry: Entry, change: ReactionChange) => void;
  edit: (entry: Entry) => void;
  remove: (entry: Entry) => unknown;
  show: (quote: Quote) => void;
  /** What the thread's subject adds to an entry's menu. */
  more?: (entry: Entry) => (MenuAction | false)[];
}

interface EntryCardProps {
  subject: SubjectRef;
  entry: Entry;
  entryKind: ThreadKind['entryKind'];
  marked: boolean;
  actions: EntryActions;
}

export function EntryCard({
  subject,
  entry,
  entryKind,
  marked,
  actions,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation('threads');
  const { author, quote, can } = entry;
  const reactions = useShownReactions(entry.id, entry.reactions);
  const { reply, react, edit, remove, show, more } = actions;
  if (entry.deleted) {
    return (
      <View style={[styles.removed, marked && styles.marked]}>
        <Fact icon="trash-outline" text={t(`${entryKind}.removed`)} />
      </View>
    );
  }

  const name = nameOf(author);
  const when = formatDayAndTime(entry.createdAt);
  return (
    <Card style={[styles.card, marked && styles.marked]}>
      <Row style={styles.heading}>
        <Avatar person={author} size={28} />
        <Row fill wrap style={styles.byline}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="meta">{entry.editedAt ? t('edited', { when }) : when}</Text>
        </Row>
        <View {...rowActions} style={styles.actions}>
          {reply && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('replyTo', { name })}
              onPress={() => reply(entry)}
            />
          )}
          <ActionMenu
            // The list reuses cards, and an open menu must not pass to another entry.
            key={entry.id}
            label={t(`${entryKind}.by`, { name })}
            header={
              react &&
              ((close) => (
                <ReactionPicker
                  reactions={reactions}
                  onReact={(change) => {
                    close();
                    react(entry, change);
                  }}
                />
              ))
            }
            actions={[
              ...(more?.(entry) ?? []),
              can.edit && {
                icon: 'pencil',
                label: t('edit'),
                writes: true,
                onPress: () => edit(entry),
              },
              can.delete && {
                icon: 'trash-outline',
                label: t('delete'),
                destructive: true,
                writes: true,
                onPress: () => remove(entry),
              },
            ]}
          />
        </View>
      </Row>
      {quote && (
        <QuoteBlock
          heading={quote.deleted ? t(`${entryKind}.removed`) : nameOf(quote.author)}
          text={previewOf(quote)}
          onPress={() => show(quote)}
        />
      )}
      <EntryText text={entry.text} mentions={entry.mentions} />
      {entry.files.length > 0 && <FileList key={entry.id} files={entry.files} />}
      <Uploads place={{ ...subject, entryNumber: entry.number }} />
      {reactions.length > 0 && (
        <ReactionBar reactions={reactions} onReact={react && ((change) => react(entry, change))} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 10 },
  // Its buttons are taller than its text, and leave room enough below.
  heading: { marginBottom: -12 },
  // The same room, when a long name or date takes a second line.
  byline: { rowGap: 0, paddingVertical: 12 },
  marked: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  actions: { flexDirection: 'row', minHeight: size.touch, marginRight: -space.small },
  removed: { padding: space.medium, borderRadius: radius.card, backgroundColor: colors.bar },
});
