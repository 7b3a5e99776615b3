import { createContext } from 'react';

/** True in a list that stays in view, and in use, while a detail is open beside it. */
export const BesidePanel = createContext(false);

/** In such a list, the `rowIdOf` what the panel shows. */
export const OpenInPanel = createContext<string | undefined>(undefined);

/** True in the first screen of a panel, whose way back closes the panel. */
export const ClosesPanel = createContext(false);

/** False in a screen that is covered, and in a tab that was left. */
export const InView = createContext(true);

/** A thing's id, followed by the date if it is one date of a series. */
export function rowIdOf({ id, occurrence }: { id?: string; occurrence?: string } = {}): string {
  return [id, occurrence].join('');
}
