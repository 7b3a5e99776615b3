import { expect, it } from 'vitest';

import { phoneUrl, WorkPhone } from './phone';

it.each([
  ['+49 30 901820', 'tel:+4930901820'],
  ['(212) 555-0100 ext. 12', 'tel:2125550100,12'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['030/9018–20 x7#', 'tel:030901820,7%23'],
  ['\u202d+1 (212) 555\u20110100\u202c', 'tel:+12125550100'],
  ['０３－１２３４', 'tel:031234'],
])('dials %s', (phone, url) => {
  expect(phoneUrl(WorkPhone.parse(phone))).toBe(url);
});

it.each(['ask reception', '+', 'https://example.com/1'])('refuses %s', (phone) => {
  expect(WorkPhone.safeParse(phone).success).toBe(false);
});
