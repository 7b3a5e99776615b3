import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { Spinner } from '@/components';

import { phone } from '../phone';
import { layOut } from './boxes';
import { faultsOf } from './faults';

const SMALL = { width: 360, height: 640, insets: { top: 24, bottom: 24 } };
const LARGE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
const DEVICES = {
  '430 × 932': LARGE,
  '430 × 932, text doubled': { ...LARGE, fontScale: 2 },
  '360 × 640, text doubled': { ...SMALL, fontScale: 2 },
  '360 × 640': SMALL,
  '360 × 640, keyboard open': { ...SMALL, keyboard: 260 },
};

function loaded() {
  const isLoading = () =>
    queryClient.isFetching() + screen.UNSAFE_queryAllByType(Spinner).length > 0;
  return waitFor(() => expect(isLoading()).toBe(false), { interval: 10 });
}

/** Lays out what is on screen with Yoga, for each phone, and tells in words what is wrong. */
export async function layoutFaults() {
  const faults = [];
  await loaded();
  const takesText = screen.UNSAFE_queryAllByType('TextInput').length > 0;
  for (const [name, display] of Object.entries(DEVICES)) {
    if (display.keyboard && !takesText) continue;
    const device = { fontScale: 1, keyboard: 0, ...display };
    await act(async () => phone.setDisplay(device));
    const found = faultsOf(await layOut(device), device);
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  return faults;
}
