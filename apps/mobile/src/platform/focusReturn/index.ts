/** A phone puts the focus back by itself. */
export function useFocusReturn(): void {}
