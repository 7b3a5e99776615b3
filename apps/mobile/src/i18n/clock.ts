import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

interface Clock {
  timeZone: string;
  /** Nothing where the locale decides. */
  hourCycle: 'h12' | 'h23' | undefined;
}

function readClock(): Clock {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
  return { timeZone: timeZone ?? 'UTC', hourCycle };
}

/** How the device tells the time. That changes as its owner travels. */
export const useClock = create<Clock>(readClock);

/**
 * Read it where it is used: it follows the device. A `Date`'s local getters don't, since Hermes
 * keeps the zone that it started in.
 */
export let deviceZone: string = useClock.getState().timeZone;

export function rereadClock(): void {
  const clock = readClock();
  deviceZone = clock.timeZone;
  if (!shallow(clock, useClock.getState())) useClock.setState(clock);
}
