// Dialogs and forms close as Escape comes up. They must not hear of one that did another job as it
// went down: ending an input method's composition, or closing a list of suggestions.

/** Safari ends a composition before it sends the key, and marks that key only by this code. */
const INPUT_METHOD_KEY_CODE = 229;

let lastDown: KeyboardEvent | undefined;

function isSpent({ isComposing, keyCode, defaultPrevented }: KeyboardEvent): boolean {
  return isComposing || keyCode === INPUT_METHOD_KEY_CODE || defaultPrevented;
}

function withholdSpentEscape(up: KeyboardEvent): void {
  if (up.key === 'Escape' && lastDown && isSpent(lastDown)) up.stopPropagation();
}

window.addEventListener('keydown', (down) => (lastDown = down), { capture: true });
window.addEventListener('keyup', withholdSpentEscape, { capture: true });

export {};
