import type { z } from 'zod';

/** Who may call: anybody, a signed-in account, or an active member of an organization. */
export type Access = 'public' | 'account' | 'member';

/** One route of the API. The server, the app's services and the OpenAPI document all read it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Under `/api`. Every `:name` in it is a UUID. */
  path: string;
  summary: string;
  /** `member` when left out. */
  access?: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Its body is the bytes of a file, in place of JSON. */
  upload?: true;
  /** An endpoint without one answers 204. */
  reply?: z.ZodType;
  /** The reply's media type, when it is not JSON. */
  replyType?: string;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

type Params<E extends Endpoint> = [ParamNames<E['path']>] extends [never]
  ? unknown
  : { params: Record<ParamNames<E['path']>, string> };

/** A body that needs no field can be left out. */
type BodyOf<Body> = object extends Body ? { body?: Body } : { body: Body };

/** What a client sends. */
export type RequestOf<E extends Endpoint> = Params<E> &
  (E extends { query: z.ZodType } ? { query: z.input<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? BodyOf<z.input<E['body']>> : unknown);

/** What a handler receives, once checked, trimmed and given its defaults. */
export type InputOf<E extends Endpoint> = Params<E> &
  (E extends { query: z.ZodType } ? { query: z.output<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.output<E['body']> } : unknown);

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;

const PARAM = /:(\w+)/g;

export function paramNames(path: string): string[] {
  return (path.match(PARAM) ?? []).map((param) => param.slice(1));
}

export function fillPath(path: string, valueOf: (name: string) => string): string {
  return path.replace(PARAM, (_param, name: string) => valueOf(name));
}

/** Where an endpoint is, under `/api`, for these ids. */
export function endpointPath<Path extends string>(
  { path }: { path: Path },
  ids: Record<ParamNames<Path>, string>,
): string {
  return fillPath(path, (name) => ids[name as ParamNames<Path>]);
}
