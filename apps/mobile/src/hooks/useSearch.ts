import { tidy } from '@office/core/common';
import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

export interface Search {
  typed: string;
  setTyped: (typed: string) => void;
  /** Texts that were ended with Enter and taken out of the box, and that wait for their answers. */
  entered: string[];
  setEntered: (entered: string[]) => void;
  /** What to ask the server for: the first of those, or else the box at the last pause in typing. */
  query: string;
}

export function useSearch(initial = ''): Search {
  const [typed, setTyped] = useState(initial);
  const [query, setQuery] = useState(tidy(initial));
  const [entered, setEntered] = useState<string[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(tidy(typed)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, setTyped, entered, setEntered, query: entered[0] ?? query };
}
