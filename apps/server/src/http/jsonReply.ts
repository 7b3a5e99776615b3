import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** A shorter reply fits in a few packets, so compressing it would save no time. */
const COMPRESSED_FROM = 4096;

/** JSON that the database built, which is sent without being parsed. */
export class JsonText {
  constructor(readonly text: string) {}
}

/** Not Hono's `compress`, which would pass every reply, however short, through web streams. */
export async function jsonReply(http: Context, reply: unknown): Promise<Response> {
  const text = reply instanceof JsonText ? reply.text : JSON.stringify(reply);
  const headers = { 'content-type': 'application/json' };
  const compressed =
    text.length >= COMPRESSED_FROM &&
    accepts(http, { header: 'Accept-Encoding', supports: ['gzip'], default: '' });
  if (!compressed) return http.body(text, 200, headers);
  const bytes = await promisify(gzip)(text, { level: constants.Z_BEST_SPEED });
  return http.body(bytes, 200, { ...headers, 'content-encoding': 'gzip' });
}
