/** Acts when a letter is pressed with Ctrl, or ⌘ on a Mac, unless a field or a dialog takes it. */
export type UseCommandKey = (letter: string, action: (() => void) | undefined) => void;
