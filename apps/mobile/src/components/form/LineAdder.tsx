import { lengthOf, refineWith, text, type FieldErrors } from '@office/core/common';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { z } from 'zod';

import { Banner, Button, IconButton, Row, Stack, Text, Waiting } from '@/components';
import { useShortcut } from '@/navigation/useShortcut';
import { colors, layout, size } from '@/theme';

import { InPlaceForm } from './InPlaceForm';
import { TextField } from './TextField';
import { useCheckedForm } from './useCheckedForm';
import { typedLines, useLineQueue, type Line } from './useLineQueue';

/** More would push the box out of a board's column. */
const SHOWN_LINES = 3;

interface LineBoxProps {
  /** Names where the lines go, so that each place keeps its own unsent ones. */
  placeId: string;
  fieldLabel: string;
  limit: number;
  /** It is its screen's way to make a new thing, so `c` leads to it. */
  isMain?: boolean;
}

function linesUpTo(limit: number): z.ZodType<unknown, { line: string }> {
  return z.object({ line: z.string() }).superRefine(
    refineWith(({ line }): FieldErrors => {
      const [first = '', ...others] = typedLines(line);
      const complaint = text(1, limit)
        .array()
        .safeParse([first, ...others]).error?.issues[0];
      return complaint ? { line: complaint.message } : {};
    }),
  );
}

/** It holds several lines only when they are pasted, and then adds each by itself. */
function LineBox({
  placeId,
  fieldLabel,
  limit,
  isMain,
  onEnter,
  onClose,
}: LineBoxProps & { onEnter: (line: string) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  /** The line that was just entered, and what the box last said that it holds. */
  const leaving = useRef<{ line: string; shown: string }>(undefined);
  const form = useCheckedForm({
    unsentKey: `line:${placeId}`,
    schema: linesUpTo(limit),
    initial: { line: '' },
    send({ line }) {
      for (const each of typedLines(line)) onEnter(each);
      form.reset({ line: '' });
      const shown = leaving.current?.shown ?? line;
      if (Platform.OS !== 'web') leaving.current = { line: shown, shown };
      return Promise.resolve();
    },
  });
  const count = Math.max(1, typedLines(useWatch({ control: form.control, name: 'line' })).length);
  useShortcut('c', isMain ? () => form.setFocus('line') : undefined);

  /** In a browser, Enter would start a new line. */
  function addOnEnter(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    void form.submit();
  }

  /** A phone won't empty a box if a key is pressed meanwhile, so the old line is cut off here. */
  function change(shown: string): void {
    const last = leaving.current;
    const isStale =
      last && shown.startsWith(last.line) && Math.abs(lengthOf(shown) - lengthOf(last.shown)) === 1;
    leaving.current = isStale ? { line: last.line, shown } : undefined;
    form.clearErrors();
    form.setValue('line', shown.slice(leaving.current?.line.length), { shouldDirty: true });
  }

  return (
    <InPlaceForm
      form={form}
      submitLabel={t('lines.add', { count })}
      closeLabel={t('close')}
      onClose={onClose}
    >
      <Waiting value={false}>
        <TextField
          form={form}
          name="line"
          label={fieldLabel}
          limit={count === 1 ? limit : undefined}
          multiline
          autoFocus
          submitBehavior="submit"
          enterKeyHint="next"
          onChangeText={change}
          onSubmitEditing={() => void form.submit()}
          onKeyPress={Platform.OS === 'web' ? addOnEnter : undefined}
          style={styles.box}
        />
      </Waiting>
    </InPlaceForm>
  );
}

interface LineAdderProps extends LineBoxProps {
  label: string;
  compact?: boolean;
  /** A mutation's `mutateAsync`, which creates the line's thing under the line's id. */
  add: (line: Line) => Promise<unknown>;
  /** Whether the list shows a line's thing already, as it may before the reply comes. */
  isListed?: (id: string) => boolean;
}

/** Adds things that are one line of text, one after another, without waiting for the server. */
export function LineAdder({ label, compact, add, isListed, ...box }: LineAdderProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { lines, isSending, push, remove, retry } = useLineQueue(box.placeId, add);
  const waiting = lines.filter(({ id }) => !isListed?.(id));
  useShortcut('c', box.isMain && !open ? () => setOpen(true) : undefined);

  return (
    <Stack gap="small">
      {waiting.slice(0, SHOWN_LINES).map((line) => (
        <Row key={line.id}>
          <Text selectable variant="label" color="muted" style={layout.fill}>
            {line.text}
          </Text>
          {isSending ? (
            <ActivityIndicator aria-label={t('lines.adding')} color={colors.muted} />
          ) : (
            <IconButton
              icon="trash-outline"
              label={t('lines.drop', { text: line.text })}
              onPress={() => remove(line.id)}
            />
          )}
        </Row>
      ))}
      {waiting.length > SHOWN_LINES && (
        <Text color="muted">{t('lines.more', { count: waiting.length - SHOWN_LINES })}</Text>
      )}
      {waiting.length > 0 && !isSending && (
        <Banner icon="alert-circle-outline" message={t('lines.notAdded')}>
          <Button compact writes kind="link" label={t('retry')} onPress={retry} />
        </Banner>
      )}
      {open ? (
        <LineBox {...box} onEnter={push} onClose={() => setOpen(false)} />
      ) : (
        <Button
          writes
          compact={compact}
          kind="quiet"
          icon="add"
          label={label}
          onPress={() => setOpen(true)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.field,
    maxHeight: 4 * size.field,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
