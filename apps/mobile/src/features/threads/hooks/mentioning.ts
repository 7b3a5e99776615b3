import type { Member } from '@office/core/organization';
import {
  completeMention,
  nameAtCaret,
  toStored,
  toTyped,
  type Writing,
} from '@office/core/threads';
import { useState, type RefObject } from 'react';
import {
  Platform,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';

import type { ThreadRef } from './entries';
import { useSuggestions } from './suggestions';

export interface MentioningOptions {
  /** Left out for the first post of a topic, which has no thread yet. */
  thread?: ThreadRef;
  inputRef: RefObject<TextInput | null>;
  value: Writing;
  onChange: (value: Writing) => void;
  /** Called on Ctrl+Enter or ⌘Enter. */
  onSubmit: () => unknown;
}

interface Mentioning {
  inputProps: TextInputProps;
  people: Member[];
  current: Member | undefined;
  choose: (person: Member) => void;
}

/** Makes a text input show mentions as names, and suggest colleagues after an `@`. */
export function useMentioning({
  thread,
  inputRef,
  value,
  onChange,
  onSubmit,
}: MentioningOptions): Mentioning {
  // The input is told where its caret is only when a completed mention has moved it.
  const [{ caret, moved }, setCaret] = useState({ caret: Infinity, moved: false });
  const [steps, setSteps] = useState(0);
  const people = useSuggestions(thread, nameAtCaret(value, caret));
  const current = people.at(steps % people.length);

  function choose(person: Member): void {
    const completed = completeMention(value, caret, person);
    onChange(completed.writing);
    setCaret({ caret: completed.caret, moved: true });
    inputRef.current?.focus();
  }

  function actionFor({
    key,
    ctrlKey,
    metaKey,
    shiftKey,
    isComposing,
  }: KeyboardEvent): (() => unknown) | undefined {
    if (key === 'Enter' && (ctrlKey || metaKey)) return onSubmit;
    if (!current || shiftKey || isComposing) return undefined;
    return {
      Enter: () => choose(current),
      Tab: () => choose(current),
      // No name is typed before the text's start, so the suggestions go until the caret moves.
      Escape: () => setCaret({ caret: 0, moved: false }),
      ArrowDown: () => setSteps(steps + 1),
      ArrowUp: () => setSteps(steps - 1),
    }[key];
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const action = actionFor(event.nativeEvent as unknown as KeyboardEvent);
    if (!action) return;
    event.preventDefault();
    action();
  }

  const inputProps: TextInputProps = {
    value: toTyped(value),
    selection: moved && value.text !== '' ? { start: caret, end: caret } : undefined,
    onChangeText(next) {
      onChange({ text: toStored(next, value.labels), labels: value.labels });
      setCaret((last) => ({ ...last, moved: false }));
      setSteps(0);
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      setCaret({ caret: selection.end, moved: false });
    },
    // A phone's keyboard has no such keys, and its Enter can't be held back.
    onKeyPress: Platform.OS === 'web' ? onKeyPress : undefined,
  };
  return { inputProps, people, current, choose };
}
