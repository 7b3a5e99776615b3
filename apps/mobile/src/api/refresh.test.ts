import { MINUTE } from '@office/core/common';
import { QueryObserver } from '@tanstack/react-query';

import { RequestFailure } from './failure';
import { queryClient } from './queryClient';
import { refreshLive } from './refresh';
import { pause } from './waiting';

const BUSY = { status: 503, data: { error: { code: 'busy', message: 'Busy' } } };

let server;
let observer;

const seats = {
  queryKey: ['seats'],
  async queryFn() {
    const { count, isBusy } = server;
    server.requests += 1;
    await pause(1000);
    if (isBusy) throw new RequestFailure({ response: BUSY });
    return count;
  },
  meta: { watches: ['activity'] },
};

function signUp() {
  server.count += 1;
  void refreshLive(['activity']);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = { count: 1, isBusy: false, requests: 0 };
  observer = new QueryObserver(queryClient, seats);
  observer.subscribe(() => undefined);
  await jest.advanceTimersByTimeAsync(1000);
});

afterEach(() => {
  observer.destroy();
  queryClient.clear();
  jest.useRealTimers();
});

it('shows a change once the server is no longer busy, and then stops asking', async () => {
  server.isBusy = true;
  signUp();
  await jest.advanceTimersByTimeAsync(5 * MINUTE);

  server.isBusy = false;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(observer.getCurrentResult().data).toBe(2);

  server.requests = 0;
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  expect(server.requests).toBe(0);
});

it('shows a change that came while its screen was left and an older answer was on its way', async () => {
  signUp();
  await jest.advanceTimersByTimeAsync(300);
  observer.setOptions({ ...seats, enabled: false });
  signUp();
  await jest.advanceTimersByTimeAsync(300);
  observer.setOptions(seats);

  await jest.advanceTimersByTimeAsync(2000);

  expect(observer.getCurrentResult().data).toBe(3);
});
