/** Safari ends a composition before it sends the key, and marks that key only by this code. */
const INPUT_METHOD_KEY_CODE = 229;

/** Whether a key belongs to an input method, as the Enter that confirms a Japanese word does. */
export function isComposing({ isComposing, keyCode }: Partial<KeyboardEvent>): boolean {
  return isComposing === true || keyCode === INPUT_METHOD_KEY_CODE;
}
