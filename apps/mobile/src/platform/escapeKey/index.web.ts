// Dialogs and forms close as Escape comes up. They must not hear of one that did another job as it
// went down: ending an input method's composition, or closing a list of suggestions.

import { isComposing } from '../inputMethod';

let lastDown: KeyboardEvent | undefined;

function isSpent(down: KeyboardEvent): boolean {
  return isComposing(down) || down.defaultPrevented;
}

function withholdSpentEscape(up: KeyboardEvent): void {
  if (up.key === 'Escape' && lastDown && isSpent(lastDown)) up.stopPropagation();
}

window.addEventListener('keydown', (down) => (lastDown = down), { capture: true });
window.addEventListener('keyup', withholdSpentEscape, { capture: true });

export {};
