import { MINUTE, type Instant } from '@office/core/common';
import { useEffect, useState } from 'react';

/** The present, renewed on each full minute, or on each `stepMs`, and at each of `moments`. */
export function useNow(stepMs: number = MINUTE, moments: Instant[] = []): Instant {
  const [now, setNow] = useState(() => new Date());
  const time = now.getTime();
  const renewAt = Math.min(
    time - (time % stepMs) + stepMs,
    ...moments.map(Date.parse).filter((moment) => moment > time),
  );
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), renewAt - Date.now());
    return () => clearTimeout(timer);
  }, [now, renewAt]);
  return now.toISOString();
}
