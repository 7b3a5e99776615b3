import { stringify } from 'node:querystring';

import { fillPath, type Endpoint, type ReplyOf, type RequestOf } from '@office/core/common';

type Send = (path: string, init: RequestInit) => Response | Promise<Response>;

/** Calls the API as one person, and throws on a refusal. */
export type Actor = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  file?: Uint8Array,
) => Promise<ReplyOf<E>>;

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, string | string[]>;
  body?: unknown;
}

export interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string;
}

export function httpRequestOf<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  token: string,
): HttpRequest {
  const { params, query, body } = request as AnyRequest;
  return {
    method: endpoint.method.toUpperCase(),
    path: `/api${fillPath(endpoint.path, (name) => params?.[name] ?? '')}?${stringify(query)}`,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  };
}

export function actorOn(send: Send, token: string): Actor {
  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>, file?: Uint8Array) => {
    const { path, ...init } = httpRequestOf(endpoint, request, token);
    const response = await send(path, { ...init, body: file ?? init.body });
    if (!response.ok) throw new Error(`${init.method} ${path} gave ${await response.text()}`);
    if (endpoint.replyType) return (await response.text()) as ReplyOf<E>;
    return (endpoint.reply && (await response.json())) as ReplyOf<E>;
  };
}
