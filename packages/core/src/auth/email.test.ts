import { expect, it } from 'vitest';

import { Email } from './email';
import { proofInLink, signInLinkOf } from './signInLink';

it.each([
  'pat@bücher.example',
  'pat@例え.テスト',
  'pat@xn--bcher-kva.xn--p1ai',
  'r&d@acme.example',
  "sean.o'neil+office@mail.acme.example",
])('accepts %s, and carries it in a sign-in link', (email) => {
  const proof = { email, secret: 'A'.repeat(43) };

  expect(Email.parse(email)).toBe(email);
  expect(proofInLink(` ${signInLinkOf('https://office.acme.test', proof)}\n`)).toEqual(proof);
});

it.each([
  'pat',
  'pat@acme',
  'pat@192.0.2.10',
  'pat..lee@acme.example',
  'pat lee@acme.example',
  'kim@other.example,pat@acme.example',
  'kim%other.example@acme.example',
  'other.example!kim@acme.example',
  '"kim@other.example"@acme.example',
])('refuses %s', (email) => {
  expect(Email.safeParse(email).success).toBe(false);
});
