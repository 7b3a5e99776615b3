import { DAY, HOUR } from '@office/core/common';

import type { AttemptLimit } from './attempts';

export const CODES: AttemptLimit = {
  name: 'codes',
  most: 10,
  windowMs: HOUR,
  message:
    'This address has asked for 10 codes in the last hour. Use the link in your latest sign-in e-mail, or a passkey.',
};

export const WRONG_TRIES: AttemptLimit = {
  name: 'wrong codes',
  most: 20,
  windowMs: DAY,
  message:
    'Too many wrong codes were tried for this address. Use the link in your latest sign-in e-mail, or a passkey.',
};

/** Ten tries each for 300 colleagues behind one address. Check it before `lockAddress`. */
function forNetwork(name: string, windowMs: number): AttemptLimit {
  const message =
    'Too many sign-in attempts have come from your network. Use the link in your latest sign-in e-mail, or a passkey.';
  return { name: `network ${name}`, most: 3000, windowMs, message };
}

export const NETWORK_CODES = forNetwork('codes', HOUR);
export const NETWORK_WRONG_TRIES = forNetwork('wrong codes', DAY);
