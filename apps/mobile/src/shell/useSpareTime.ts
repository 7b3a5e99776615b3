import { useEffect, useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { pause } from '@/api/waiting';
import { untilIdle } from '@/platform/idle';

const RECHECK_MS = 100;

async function untilNothingLoads(): Promise<void> {
  do {
    await pause(RECHECK_MS);
    await untilIdle();
  } while (queryClient.isFetching() > 0);
}

/** Counts up to `steps`, by one each time that the app has nothing to load or to draw. */
export function useSpareTime(steps: number): number {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step < steps) void untilNothingLoads().then(() => setStep(step + 1));
  }, [step, steps]);
  return step;
}
