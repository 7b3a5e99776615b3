import type { ShortcutOf, TypeInto, UseIncomingPictures } from './types';

// React Native's text box reports no modifier keys, and takes neither typing from code nor pictures.
export const shortcutOf: ShortcutOf = () => '';
export const typeInto: TypeInto = () => false;
export const useIncomingPictures: UseIncomingPictures = () => undefined;
