import { Hono, type MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

import { serveWeb } from './web';
import { serveWellKnown, type PhoneApps } from './wellKnown';

const POLICY = 'content-security-policy';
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

/** What people upload is served under a stricter policy than the app's, which must not replace it. */
const secure: MiddlewareHandler = async (http, next) => {
  let ownPolicy: string | null = null;
  await securityHeaders(http, async () => {
    await next();
    ownPolicy = http.res.headers.get(POLICY);
  });
  if (ownPolicy) http.res.headers.set(POLICY, ownPolicy);
};

/** Everything on the server's one port. */
export function createSite(api: Hono, webFolder: string, phoneApps: PhoneApps): Hono {
  return new Hono()
    .use(secure)
    .route('/', api)
    .route('/.well-known', serveWellKnown(phoneApps))
    .route('/', serveWeb(webFolder));
}
