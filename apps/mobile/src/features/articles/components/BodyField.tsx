import {
  addPicture,
  BODY_LIMIT,
  continueList,
  replaceWithLink,
  replaceWithPasted,
  selectedText,
  toggleEmphasis,
  type Selected,
} from '@office/core/articles';
import { randomUUID } from 'expo-crypto';
import { use, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput, type TextInputKeyPressEvent } from 'react-native';

import { Waiting } from '@/components';
import { chooseLocalPicture, Field, TextBox, useBoundField } from '@/components/form';
import { useIncomingPictures } from '@/platform/incomingFiles';
import { usePastedFormatting } from '@/platform/pastedText';
import type { LocalPicture } from '@/platform/picturePicker';
import { shortcutOf, typeInto } from '@/platform/textEditing';
import { useIsWide } from '@/theme';

import type { ArticleEditor } from '../hooks/editor';
import type { PictureUploads } from '../hooks/uploads';
import { LinkDialog } from './LinkDialog';
import { Toolbar, type Formatting } from './Toolbar';

type Range = Omit<Selected, 'text'>;

interface BodyFieldProps extends Pick<ArticleEditor, 'form'> {
  uploads: PictureUploads;
}

export function BodyField({ form, uploads }: BodyFieldProps): ReactElement {
  const { t } = useTranslation('articles');
  const isWide = useIsWide();
  const isWaiting = use(Waiting);
  const { height: windowHeight } = useWindowDimensions();
  const label = t('fields.body');
  const { field, fieldState } = useBoundField({ form, name: 'body', label });
  const { ref, value, onChange, onBlur } = field;
  const box = useRef<TextInput>(null);
  const range = useRef<Range>({ start: Infinity, end: Infinity });
  // iOS reports the new selection before the new text, so the old one is noted at the key press.
  const caretAtKey = useRef(-1);
  // Set only until the writer moves on: a box whose selection is always given fights the keyboard.
  const [imposed, setImposed] = useState<Range>();
  const [linkLabel, setLinkLabel] = useState<string>();
  useImperativeHandle(ref, () => box.current, []);

  function selected(): Selected {
    const text = form.getValues('body');
    const { start, end } = range.current;
    return { text, start: Math.min(start, text.length), end: Math.min(end, text.length) };
  }

  function show({ text, ...next }: Selected): void {
    box.current?.focus();
    if (!box.current || !typeInto(box.current, text)) onChange(text);
    range.current = next;
    setImposed(next);
  }

  const apply = (formatting: Formatting): void => show(formatting(selected()));
  const openLinkDialog = (): void => setLinkLabel(selectedText(selected()));

  async function insertPicture(picture: LocalPicture | undefined): Promise<void> {
    if (!picture || isWaiting) return;
    const id = randomUUID();
    apply((at) => addPicture(at, id, t('tools.picture')));
    await uploads.add(id, picture);
  }
  useIncomingPictures(box, insertPicture);
  usePastedFormatting(box, (markdown) => apply((at) => replaceWithPasted(at, markdown)));

  function onKeyPress(event: TextInputKeyPressEvent): void {
    caretAtKey.current = range.current.end;
    const action = {
      b: () => apply((at) => toggleEmphasis(at, '**', t('samples.text'))),
      i: () => apply((at) => toggleEmphasis(at, '*', t('samples.text'))),
      k: openLinkDialog,
    }[shortcutOf(event)];
    if (!action) return;
    event.preventDefault();
    action();
  }

  function onChangeText(text: string): void {
    const { text: old, end } = selected();
    const brokenAt = [caretAtKey.current, end].find(
      (at) => text[at] === '\n' && text === `${old.slice(0, at)}\n${old.slice(at)}`,
    );
    onChange(text);
    if (brokenAt === undefined) return;
    const continued = continueList({ text, start: brokenAt + 1, end: brokenAt + 1 });
    // A browser ignores text that is inserted during its own input event.
    if (continued) queueMicrotask(() => show(continued));
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Toolbar
        onFormat={apply}
        onLink={openLinkDialog}
        onPicture={() => void chooseLocalPicture().then(insertPicture)}
        isUploading={uploads.pendingIds.length > 0}
      />
      <TextBox
        multiline
        ref={box}
        label={label}
        limit={BODY_LIMIT}
        invalid={fieldState.invalid}
        style={{ height: windowHeight * (isWide ? 0.5 : 0.35) }}
        selection={imposed}
        onSelectionChange={({ nativeEvent }) => {
          range.current = nativeEvent.selection;
          setImposed(undefined);
        }}
        {...{ value, onBlur, onKeyPress, onChangeText }}
      />
      {linkLabel !== undefined && (
        <LinkDialog
          label={linkLabel}
          onAdd={(address, words) => apply((at) => replaceWithLink(at, address, words))}
          onClose={() => setLinkLabel(undefined)}
        />
      )}
    </Field>
  );
}
