import type { Entry } from '@office/core/threads';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { Banner, IconButton, nameOf, Row } from '@/components';
import { ErrorText } from '@/components/form';
import { Footer } from '@/components/screen';
import { AttachButton, Uploads } from '@/features/files';
import { translateMessage } from '@/i18n';
import { layout, size, space } from '@/theme';

import { useDraft } from '../hooks/draft';
import type { ThreadRef } from '../hooks/entries';
import type { Jump } from '../hooks/place';
import { previewOf } from './EntryText';
import { QuoteBlock } from './QuoteBlock';
import { WritingBox } from './WritingBox';

const BORDERS = 2;

export interface ComposerHandle {
  replyTo(entry: Entry): void;
}

export interface ComposerProps {
  ref: Ref<ComposerHandle>;
  thread: ThreadRef;
  entries: Entry[];
  /** Why the thread takes no entries. What is already typed stays in view. */
  closed: string | null;
  /** Names the box, in place of the words of the thread's kind. */
  label?: string;
  autoFocus?: boolean;
  jumpTo: (jump: Jump) => void;
}

export function Composer({
  ref,
  thread,
  entries,
  closed,
  label,
  autoFocus,
  jumpTo,
}: ComposerProps): ReactElement {
  const { t } = useTranslation('threads');
  const { entryKind, limit } = thread.kind;
  const prompt = label ?? t(`${entryKind}.box`);
  const inputRef = useRef<TextInput>(null);
  const area = useRef<View>(null);
  const [textHeight, setTextHeight] = useState(0);
  const { draft, files, error, sending, change, send } = useDraft(thread, entries, ({ number }) =>
    jumpTo({ number }),
  );
  const { quoted } = draft;
  const quote = entries.find(({ id }) => id === quoted?.id);
  // A phone's input grows with its text by itself.
  const grown = Platform.OS === 'web' && draft.text !== '' && { height: textHeight + BORDERS };

  useImperativeHandle(ref, () => ({
    replyTo({ id, number }) {
      change({ quoted: { id, number } });
      inputRef.current?.focus();
    },
  }));

  return (
    <Footer>
      {closed && (
        <Banner tone="neutral" icon="lock-closed-outline" message={translateMessage(closed)} />
      )}
      {quoted && !closed && (
        <Row gap="tiny">
          <View style={layout.fill}>
            <QuoteBlock
              heading={t('replyingTo', {
                name: quote
                  ? nameOf(quote.author)
                  : t(`${entryKind}.numbered`, { number: quoted.number }),
              })}
              text={quote && previewOf(quote)}
              onPress={() => jumpTo({ number: quoted.number, marked: true })}
            />
          </View>
          <IconButton
            icon="close"
            color="muted"
            label={t('cancelReply')}
            onPress={() => change({ quoted: undefined })}
          />
        </Row>
      )}
      {(!closed || draft.text !== '') && (
        <View ref={area}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[styles.files, files.count > 0 && styles.someFiles]}
            contentContainerStyle={styles.fileRows}
          >
            <Uploads place={files.key} area={area} receives={!closed} />
          </ScrollView>
          <WritingBox
            thread={thread}
            limit={limit}
            inputRef={inputRef}
            suggestions="above"
            box={{
              label: prompt,
              placeholder: prompt,
              autoFocus,
              invalid: error !== undefined,
              style: [styles.box, grown],
              onContentSizeChange: ({ nativeEvent }) =>
                setTextHeight(nativeEvent.contentSize.height),
            }}
            value={draft}
            onChange={change}
            onSubmit={send}
          >
            {!closed && <AttachButton iconOnly place={files.key} />}
            <IconButton
              icon="send"
              label={t('send')}
              writes
              disabled={sending || closed !== null}
              onPress={() => {
                send();
                inputRef.current?.focus();
              }}
            />
          </WritingBox>
        </View>
      )}
      <ErrorText message={error} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  files: { flexGrow: 0, maxHeight: 2 * size.field },
  someFiles: { marginBottom: space.small },
  fileRows: { gap: space.tiny },
  box: {
    height: Platform.select({ web: size.field }),
    minHeight: size.field,
    maxHeight: 3 * size.field,
    paddingBottom: 10,
  },
});
