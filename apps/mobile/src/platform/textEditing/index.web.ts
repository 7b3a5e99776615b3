import type { ShortcutOf, TypeInto } from './types';

export const shortcutOf: ShortcutOf = ({ nativeEvent }) => {
  const { key, code, ctrlKey, metaKey, altKey, shiftKey } = nativeEvent as KeyboardEvent;
  const isHeld = /Mac|iPad/.test(navigator.userAgent) ? metaKey : ctrlKey;
  if (!isHeld || altKey || shiftKey) return '';
  // On a Russian or an Arabic keyboard, the key goes by the Latin letter in its place.
  return (/^[ -~]/.test(key) ? key : code.replace('Key', '')).toLowerCase();
};

export const typeInto: TypeInto = (box, text) => {
  const area = box as unknown as HTMLTextAreaElement;
  if (document.activeElement !== area) return false;
  const [old, next] = [[...area.value], [...text]];
  const most = Math.min(old.length, next.length);
  let [head, tail] = [0, 0];
  while (head < most && old[head] === next[head]) head += 1;
  while (head + tail < most && old.at(-1 - tail) === next.at(-1 - tail)) tail += 1;

  const offsetOf = (count: number): number => old.slice(0, count).join('').length;
  area.setSelectionRange(offsetOf(head), offsetOf(old.length - tail));
  // It is deprecated, but nothing else keeps the browser's own history of edits.
  return document.execCommand('insertText', false, next.slice(head, next.length - tail).join(''));
};
