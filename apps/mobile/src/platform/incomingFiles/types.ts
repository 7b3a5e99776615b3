import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { LocalDocument } from '../documentPicker';

export interface FileReceiver {
  onFiles: (files: LocalDocument[]) => void;
  /** It takes what lands there, and the rest of the page only when nothing else does. */
  area?: RefObject<View | null>;
}

/** Receives the files that are dropped or pasted. Gives whether some are about to land on it. */
export type UseIncomingFiles = (receiver: FileReceiver & { enabled: boolean }) => boolean;
