import type { RefObject } from 'react';
import type { TextInput, View } from 'react-native';

import type { LocalDocument } from '../documentPicker';
import type { LocalPicture } from '../picturePicker';

export interface FileReceiver {
  onFiles: (files: LocalDocument[]) => void;
  /** It takes what lands there, and the rest of the page only when nothing else does. */
  area?: RefObject<View | null>;
}

/** Receives the files that are dropped or pasted. Gives whether some are about to land on it. */
export type UseIncomingFiles = (receiver: FileReceiver & { enabled: boolean }) => boolean;

/** Reports each picture that is pasted into a box or dropped on it. Other files go to the page. */
export type UseIncomingPictures = (
  box: RefObject<TextInput | null>,
  onPicture: (picture: LocalPicture) => Promise<unknown>,
) => void;
