type Send = (path: string, init: RequestInit) => Promise<Response>;

/** By path: a reply's JSON, a picture in base64, or a refusal's status. */
export type Replies = Record<string, unknown>;

export const IDS = /[\da-f]{8}-[\da-f-]{27}/g;

async function contentOf(response: Response): Promise<unknown> {
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) return response.status;
  const isJson = response.headers.get('content-type')?.includes('json');
  return isJson ? JSON.parse(body.toString()) : body.toString('base64');
}

export async function repliesTo(send: Send, token: string, paths: string[]): Promise<Replies> {
  const headers = { authorization: `Bearer ${token}` };
  const replies: Replies = {};
  for (const path of paths) replies[path] = await contentOf(await send(`/api${path}`, { headers }));
  return replies;
}

/** Copies a value without the fields that `keeps` refuses. It is asked as `/me.member.email`. */
function filtered(value: unknown, keeps: (field: string) => unknown, parent = ''): unknown {
  if (Array.isArray(value)) return value.map((item) => filtered(item, keeps, parent));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).flatMap(([key, inner]) => {
      const field = parent + key.replace(IDS, ':id');
      return keeps(field) ? [[key, filtered(inner, keeps, `${field}.`)]] : [];
    }),
  );
}

/**
 * Leaves out the fields that a release sent to nobody, since they were added later. One that it
 * sent only to some people stays, so that a comparison shows if others now get it.
 */
export function withoutNewFields(replies: Replies, released: Replies[]): Replies {
  const known = new Set<string>();
  filtered(released, (field) => known.add(field));
  return filtered(replies, (field) => known.has(field)) as Replies;
}
