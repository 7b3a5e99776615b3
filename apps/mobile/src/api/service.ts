import {
  fillPath,
  fitsContract,
  type Endpoint,
  type ReplyOf,
  type RequestOf,
} from '@office/core/common';

import { UnreadableReply } from './failure';
import { http } from './http';
import { sendNamed } from './ownWrites';
import { uploadConfig, type UploadRequest } from './upload';

type Sent<E extends Endpoint> = RequestOf<E> &
  (E extends { upload: true } ? UploadRequest : unknown);

type Call<E extends Endpoint> =
  unknown extends Sent<E> ? () => Promise<ReplyOf<E>> : (request: Sent<E>) => Promise<ReplyOf<E>>;

export type Service<Api extends Record<string, Endpoint>> = {
  [Name in keyof Api]: Call<Api[Name]>;
};

interface AnyRequest extends Partial<UploadRequest> {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

let hold: Promise<void> | undefined;

/** Keeps reads from being sent until the returned function is called. */
export function holdReads(): () => void {
  let release: () => void;
  hold = new Promise((resolve) => (release = resolve));
  return () => release();
}

async function call(
  endpoint: Endpoint,
  { params, query, body, file, ...upload }: AnyRequest = {},
): Promise<unknown> {
  const { method, path } = endpoint;
  if (method === 'get') await hold;
  const url = fillPath(path, (name) => encodeURIComponent(params?.[name] ?? ''));
  const send = async (headers?: Record<string, string>): Promise<unknown> => {
    const { data } = await http.request<unknown>({
      method,
      url,
      headers,
      params: query,
      data: body,
      ...(file && uploadConfig({ ...upload, file })),
    });
    if (!fitsContract(endpoint, data)) throw new UnreadableReply();
    return data;
  };
  return method === 'get' ? send() : sendNamed(send);
}

/** One typed function for each endpoint of a contract. */
export function serviceFor<Api extends Record<string, Endpoint>>(api: Api): Service<Api> {
  const calls = Object.entries(api).map(([name, endpoint]) => [
    name,
    (request?: AnyRequest) => call(endpoint, request),
  ]);
  return Object.fromEntries(calls) as Service<Api>;
}
