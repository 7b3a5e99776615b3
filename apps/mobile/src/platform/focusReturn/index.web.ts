import { useEffect, useState } from 'react';

/** Gives the focus back to what opened a modal, which forgets that when a field has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
}
