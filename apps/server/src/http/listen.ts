import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

// Longer than proxies keep an idle connection, so that they are always the ones to close it.
const KEEP_ALIVE_MS = 75_000;
const GRACE_MS = 20_000;
const SWEEP_MS = 50;

/** Returns the function that stops listening, once the requests in flight are answered. */
export async function listen(
  site: Hono,
  { host, port }: { host: string; port: number },
): Promise<() => Promise<void>> {
  const answer = getRequestListener(site.fetch);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    if (!server.listening) response.setHeader('connection', 'close');
    void answer(request, response);
  });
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
