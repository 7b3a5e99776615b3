import { expect, it } from 'vitest';

import { signupState, statusAt } from './state';

const activity = {
  status: 'open',
  signupDeadline: '2027-03-08T09:00:00.000Z',
  startAt: '2027-03-10T09:00:00.000Z',
  endAt: '2027-03-10T11:00:00.000Z',
  capacity: 2,
  signupCount: 1,
};
const early = '2027-03-08T08:59:59.999Z';

it.each([
  [{}, early, 'open', 'open'],
  [{ capacity: null, signupCount: 900 }, early, 'open', 'open'],
  [{ signupCount: 2 }, early, 'open', 'full'],
  [{ signupCount: 2, status: 'closed' }, early, 'closed', 'closed'],
  [{ signupCount: 2 }, activity.signupDeadline, 'open', 'closed'],
  [{ status: 'closed' }, activity.endAt, 'ended', 'closed'],
  [{ status: 'cancelled' }, activity.endAt, 'cancelled', 'closed'],
])('%o at %s is %s, and its sign-up %s', (facts, now, status, signup) => {
  expect(statusAt({ ...activity, ...facts }, now)).toBe(status);
  expect(signupState({ ...activity, ...facts }, now)).toBe(signup);
});
