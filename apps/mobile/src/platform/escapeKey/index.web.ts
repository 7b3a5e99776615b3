// Dialogs and forms close as Escape comes up. They must not hear of one that did another job as it
// went down: ending an input method's composition, or closing a list of suggestions.

import { isComposing } from '../inputMethod';

const TEXT_FIELD = 'textarea, input:not([type=date], [type=time])';

let lastDown: KeyboardEvent | undefined;

function isSpent(down: KeyboardEvent): boolean {
  return isComposing(down) || down.defaultPrevented;
}

function withholdSpentEscape(up: KeyboardEvent): void {
  if (up.key === 'Escape' && lastDown && isSpent(lastDown)) up.stopPropagation();
}

/** Where no dialog or form takes it, Escape leaves a text field, so that shortcuts work again. */
function leaveField({ key, target }: KeyboardEvent): void {
  if (key !== 'Escape' || !(target instanceof HTMLElement)) return;
  if (target.matches(TEXT_FIELD) && !target.closest('[aria-modal]')) target.blur();
}

window.addEventListener('keydown', (down) => (lastDown = down), { capture: true });
window.addEventListener('keyup', withholdSpentEscape, { capture: true });
window.addEventListener('keyup', leaveField);

export {};
