import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { serveWeb } from './web';
import { serveWellKnown, type PhoneApps } from './wellKnown';

const SELF = "'self'";
const NONE = "'none'";

const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // React Native for Web writes its styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    // Pictures need a token, so they are fetched first and shown from memory.
    imgSrc: [SELF, 'blob:', 'data:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [NONE],
    frameAncestors: [NONE],
  },
  // The company's other subdomains are not ours to bind.
  strictTransportSecurity: 'max-age=31536000',
  xFrameOptions: 'DENY',
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Everything on the server's one port. */
export function createSite(api: Hono, webFolder: string, phoneApps: PhoneApps): Hono {
  return new Hono()
    .use(securityHeaders)
    .route('/', api)
    .route('/.well-known', serveWellKnown(phoneApps))
    .route('/', serveWeb(webFolder));
}
