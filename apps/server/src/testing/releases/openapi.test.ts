import { expect, it } from 'vitest';
import { z } from 'zod';

import { describeApi } from '../../http/openapi';
import { brokenPromises } from './openapi';

const Note = z.object({ kind: z.enum(['a', 'b']), text: z.string() });
const released = { method: 'post', path: '/notes', body: Note, reply: Note };
const after = (change) =>
  brokenPromises(describeApi([released]), describeApi([{ ...released, ...change }])).join('\n');

it('lets a document grow', () => {
  const body = Note.partial().extend({ poll: Note.optional() });

  expect(after({ body, reply: Note.extend({ version: z.int() }) })).toBe('');
});

it.each([
  [{ path: '/memos' }, 'No longer: post /notes reply exists'],
  [{ reply: Note.omit({ text: true }) }, 'No longer: post /notes reply.text exists'],
  [{ reply: Note.partial() }, 'No longer: post /notes reply.text is required'],
  [{ body: Note.extend({ kind: z.enum(['a']) }) }, 'body.kind takes "b"'],
  [{ body: Note.extend({ due: z.int() }) }, 'New: post /notes request body.due is required'],
])('finds what breaks a client (%#)', (change, found) => {
  expect(after(change)).toContain(found);
});
