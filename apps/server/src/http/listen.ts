import { once } from 'node:events';
import { createServer, ServerResponse, type IncomingMessage } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { handBack, isBorrowed } from '../spareBuffers';
import { DEFAULT_HEADERS } from './defaultHeaders';
import { LONGEST_UPLOAD_MS } from './upload';

// Longer than proxies keep an idle connection, so that they are always the ones to close it.
const KEEP_ALIVE_MS = 75_000;
/** A transfer may be slow, but one on which nothing moves for so long is cut off. */
const STALL_MS = 120_000;
const GRACE_MS = 20_000;
const SWEEP_MS = 50;

/**
 * Reads a refused body to its end. Hono would cut the connection half a second after a reply that
 * promised to keep it, by when a proxy has put somebody else's request on it.
 */
function discardUnread(request: IncomingMessage): void {
  if (!request.readableEnded) request.removeAllListeners('data').resume();
}

/** Hands back each borrowed buffer once the system has taken its bytes. */
class RecyclingResponse extends ServerResponse {
  override write(chunk: unknown, ...rest: unknown[]): boolean {
    return isBorrowed(chunk) && rest.length === 0
      ? super.write(chunk, (error) => error ?? handBack(chunk))
      : super.write(chunk, ...(rest as []));
  }
}

/** Returns the function that stops listening, once the requests in flight are answered. */
export async function listen(
  site: Hono,
  { host, port, stallMs = STALL_MS }: { host: string; port: number; stallMs?: number },
): Promise<() => Promise<void>> {
  const answer = getRequestListener(site.fetch, { autoCleanupIncoming: false });
  const options = {
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: LONGEST_UPLOAD_MS,
    ServerResponse: RecyclingResponse,
  };
  const server = createServer(options, (request, response) => {
    response.setHeaders(DEFAULT_HEADERS);
    if (!server.listening) response.setHeader('connection', 'close');
    response.once('finish', () => discardUnread(request));
    void answer(request, response);
  });
  server.setTimeout(stallMs);
  await once(server.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    const reason = code === 'EADDRINUSE' ? 'the port is already in use' : code;
    throw new Error(`Can’t listen on HOST ${host}, PORT ${port}: ${reason}.`);
  });

  return async () => {
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}
