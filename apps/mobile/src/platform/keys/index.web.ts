import { isComposing } from '../inputMethod';
import { shortcutOf } from '../textEditing';

const ROW = '[data-row]';
const STEPS: Partial<Record<string, number>> = { j: 1, ArrowDown: 1, k: -1, ArrowUp: -1 };

/** Marks a list's row, so that the arrows, `j` and `k` stop at it. */
export const rowProps = { dataSet: { row: '' } };

/** A key is a shortcut only where it would do nothing else. Otherwise this is blank. */
function freeKeyOf(event: KeyboardEvent): string {
  const { key, ctrlKey, metaKey, altKey, defaultPrevented, target } = event;
  if (defaultPrevented || isComposing(event) || document.querySelector('[aria-modal]')) return '';
  const letter = shortcutOf({ nativeEvent: event });
  if (letter) return `Mod+${letter}`;
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  return isTyping || ctrlKey || metaKey || altKey ? '' : key;
}

/** `Mod+k` stands for Ctrl+K, or ⌘K on a Mac. Returns the function that stops listening. */
export function onKey(key: string, action: () => void): () => void {
  function listener(event: KeyboardEvent): void {
    if (event.repeat || freeKeyOf(event) !== key) return;
    event.preventDefault();
    action();
  }
  const listening = new AbortController();
  // A text box stops its keys at the app's root, and with nothing focused they never pass it.
  document.getElementById('root')?.addEventListener('keydown', listener, listening);
  window.addEventListener('keydown', listener, listening);
  return () => listening.abort();
}

/** From the focused row, or else from the one whose panel is open. Elsewhere, arrows scroll. */
function moveAmongRows(event: KeyboardEvent): void {
  const step = STEPS[freeKeyOf(event)];
  const focused = document.activeElement?.closest(ROW);
  if (!step || (event.key.startsWith('Arrow') && !focused)) return;
  const rows = [...document.querySelectorAll<HTMLElement>(ROW)].filter(
    (row) => !row.closest('[aria-hidden=true]'),
  );
  const from = focused ?? document.querySelector(`${ROW}:has([aria-current])`);
  event.preventDefault();
  rows[Math.max(0, rows.findIndex((row) => row === from) + step)]?.focus();
}

window.addEventListener('keydown', moveAmongRows);
