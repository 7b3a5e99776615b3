import type { TextInput } from 'react-native';

/** Gives a box a new text as if it had been typed, so that Undo takes it back. False if it can't. */
export type TypeInto = (box: TextInput, text: string) => boolean;

/** The letter that is pressed together with Ctrl, or with ⌘ on a Mac. Blank for any other key. */
export type ShortcutOf = (event: { nativeEvent: object }) => string;
