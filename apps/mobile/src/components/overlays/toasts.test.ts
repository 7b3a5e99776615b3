import { MutationObserver } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';

import { hideToast, showFailure, useToast } from './toasts';

const write = (mutationFn) => new MutationObserver(queryClient, { mutationFn }).mutate();
const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  hideToast();
  jest.useRealTimers();
});

it('ends a failure’s toast once a later write succeeds', async () => {
  showFailure('Not saved');
  await jest.advanceTimersByTimeAsync(2000);
  await write(async () => 'saved');
  await jest.advanceTimersByTimeAsync(10);

  expect(useToast.getState().toast).toBeNull();
});

it('keeps it when the write that succeeds was sent before the failure', async () => {
  void write(() => wait(2000));
  await jest.advanceTimersByTimeAsync(10);
  showFailure('Not saved');
  await jest.advanceTimersByTimeAsync(3000);

  expect(useToast.getState().toast).toMatchObject({ message: 'Not saved' });
});
