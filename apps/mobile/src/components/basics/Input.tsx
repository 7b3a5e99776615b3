import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { isComposing } from '@/platform/inputMethod';
import { autoFocusProps } from '@/platform/modalLayer';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * The base of every text box. A value that is kept outside a dialog reaches it one commit late. A
 * phone would put the old text back meanwhile, which moves the caret and ends a composition, so
 * this holds what was typed for that one commit.
 */
export function Input({ value, onChangeText, onKeyPress, ...input }: InputProps): ReactElement {
  const [justTyped, setJustTyped] = useState<string>();
  // oxlint-disable-next-line react/set-state-in-effect -- the extra commit is the point
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);

  return (
    <TextInput
      {...input}
      {...(input.autoFocus && autoFocusProps)}
      value={justTyped ?? value}
      onChangeText={(typed) => {
        setJustTyped(typed);
        onChangeText?.(typed);
      }}
      onKeyPress={onKeyPress && ((event) => isComposing(event.nativeEvent) || onKeyPress(event))}
    />
  );
}
