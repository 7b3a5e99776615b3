import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Reports formatted text that is pasted into a box, as Markdown. Plain text is left to the box. */
export type UsePastedFormatting = (
  box: RefObject<TextInput | null>,
  onMarkdown: (markdown: string) => void,
) => void;
