import { Id, type Endpoint, type FieldErrors } from '@office/core/common';
import type { Context, Env, HonoRequest } from 'hono';
import { z } from 'zod';

import { invalid, notFound } from './refusal';
import { uploadOf } from './upload';

const Params = z.record(z.string(), Id);

function check(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues) fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body || '{}');
  } catch {
    throw invalid({ body: 'The request body is not valid JSON.' });
  }
}

/** A repeated parameter becomes a list. A blank one is no filter, but never widens a delete. */
function queryOf(request: HonoRequest): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(request.queries()).map(([name, all]) => {
      const values = request.method === 'GET' ? all.filter(Boolean) : all;
      return [name, values.length > 1 ? values : values[0]];
    }),
  );
}

export function checkInput(endpoint: Endpoint, http: Context<Env, '/'>, body: string): unknown {
  const { req: request } = http;
  const params = Params.safeParse(request.param());
  if (!params.success) throw notFound();
  return {
    params: params.data,
    query: endpoint.query && check(endpoint.query, queryOf(request)),
    body: endpoint.body && check(endpoint.body, parseJson(body)),
    upload: endpoint.upload && uploadOf(http),
    range: endpoint.replyType && request.header('range'),
  };
}
