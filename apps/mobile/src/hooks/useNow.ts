import { MINUTE, type Instant } from '@office/core/common';
import { useEffect, useState } from 'react';

/** The present, renewed on each full minute, or on each `stepMs`. */
export function useNow(stepMs: number = MINUTE): Instant {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), stepMs - (now.getTime() % stepMs));
    return () => clearTimeout(timer);
  }, [now, stepMs]);
  return now.toISOString();
}
