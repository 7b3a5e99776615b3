import { startTransition, useEffect, useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { pause } from '@/api/waiting';
import { untilIdle } from '@/platform/idle';

const RECHECK_MS = 100;
/** A step can hold up a tap, so all but the first wait until the opening taps are over. */
const REST_MS = 4000;

export async function untilNothingLoads(): Promise<void> {
  do {
    await pause(RECHECK_MS);
    await untilIdle();
  } while (queryClient.isFetching() > 0);
}

/** Counts up to `steps`, by one each time that the app has nothing to load or to draw. */
export function useSpareTime(steps: number): number {
  const [step, setStep] = useState(0);
  useEffect(() => {
    if (step >= steps) return;
    void pause(step === 1 ? REST_MS : 0)
      .then(untilNothingLoads)
      // As a transition, so that a tap interrupts what it draws.
      .then(() => startTransition(() => setStep(step + 1)));
  }, [step, steps]);
  return step;
}
