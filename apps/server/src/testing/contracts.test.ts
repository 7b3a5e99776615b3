import { Instant } from '@office/core/common';
import { Hono } from 'hono';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { heldToContracts } from './contracts';

const reply = z.object({ items: z.array(z.object({ count: z.int(), at: Instant })) });
const item = { count: 1, at: '2027-03-01T08:00:00.000Z' };

async function answering(body, status) {
  const { http, operations, breaches } = heldToContracts({
    endpoints: [{ method: 'get', path: '/notes/:id', reply }],
    http: new Hono().get('/api/notes/:id', () => Response.json(body, { status })),
  });
  const response = await http.request('/api/notes/1');
  return [response.status, operations['GET /api/notes/:id'], breaches.length];
}

it('lets a fitting reply and a fitting refusal through, and counts only the first', async () => {
  expect(await answering({ items: [item] }, 200)).toEqual([200, true, 0]);
  expect(await answering({ error: { code: 'a', message: 'A' } }, 409)).toEqual([409, false, 0]);
});

it.each([
  ['an extra field', { items: [{ ...item, email: 'a@acme.test' }] }, 200],
  ['a missing field', { items: [{ at: item.at }] }, 200],
  ['a field of another type', { items: [{ ...item, count: '1' }] }, 200],
  ['an instant as SQL writes it', { items: [{ ...item, at: '2027-03-01T08:00:00+00:00' }] }, 200],
  ['another status', { items: [item] }, 201],
  ['a refusal that says too much', { error: { code: 'a', message: 'A', query: 'select' } }, 409],
])('stops %s', async (_case, body, status) => {
  expect(await answering(body, status)).toEqual([500, false, 1]);
});
