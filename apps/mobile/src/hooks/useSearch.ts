import { tidy } from '@office/core/common';
import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

export interface Search {
  typed: string;
  setTyped: (typed: string) => void;
  /** What to ask the server for: the text as it stood at the last pause in typing. */
  query: string;
}

export function useSearch(initial = ''): Search {
  const [typed, setTyped] = useState(initial);
  const [query, setQuery] = useState(tidy(initial));
  useEffect(() => {
    const timer = setTimeout(() => setQuery(tidy(typed)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, setTyped, query };
}
