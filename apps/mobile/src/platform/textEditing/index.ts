import type { ShortcutOf, TypeInto } from './types';

// React Native's text box reports no modifier keys, and takes no typing from code.
export const shortcutOf: ShortcutOf = () => '';
export const typeInto: TypeInto = () => false;
