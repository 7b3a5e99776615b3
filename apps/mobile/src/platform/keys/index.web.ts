import { isComposing } from '../inputMethod';

const ROW = '[data-row]';
const STEPS: Partial<Record<string, number>> = { j: 1, ArrowDown: 1, k: -1, ArrowUp: -1 };

/** Marks a list's row, so that the arrows, `j` and `k` stop at it. */
export const rowProps = { dataSet: { row: '' } };

/** A key is a shortcut only where it would do nothing else. */
function isFree(event: KeyboardEvent): boolean {
  const { ctrlKey, metaKey, altKey, defaultPrevented, target } = event;
  if (ctrlKey || metaKey || altKey || defaultPrevented || isComposing(event)) return false;
  const isTyping = target instanceof Element && target.matches('input, textarea, select');
  return !isTyping && !document.querySelector('[aria-modal]');
}

/** Returns the function that stops listening. */
export function onKey(key: string, action: () => void): () => void {
  function listener(event: KeyboardEvent): void {
    if (event.key !== key || event.repeat || !isFree(event)) return;
    event.preventDefault();
    action();
  }
  window.addEventListener('keydown', listener);
  return () => window.removeEventListener('keydown', listener);
}

/** From the focused row, or else from the one whose panel is open. Elsewhere, arrows scroll. */
function moveAmongRows(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const focused = document.activeElement?.closest(ROW);
  if (!step || !isFree(event) || (event.key.startsWith('Arrow') && !focused)) return;
  const rows = [...document.querySelectorAll<HTMLElement>(ROW)].filter(
    (row) => !row.closest('[aria-hidden=true]'),
  );
  const from = focused ?? document.querySelector(`${ROW}:has([aria-current])`);
  event.preventDefault();
  rows[Math.max(0, rows.findIndex((row) => row === from) + step)]?.focus();
}

window.addEventListener('keydown', moveAmongRows);
