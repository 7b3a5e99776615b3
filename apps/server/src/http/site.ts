import { Hono } from 'hono';

import { serveWeb } from './web';
import { serveWellKnown, type PhoneApps } from './wellKnown';

/** Everything on the server's one port. */
export function createSite(api: Hono, webFolder: string, phoneApps: PhoneApps): Hono {
  return new Hono()
    .route('/', api)
    .route('/.well-known', serveWellKnown(phoneApps))
    .route('/', serveWeb(webFolder));
}
