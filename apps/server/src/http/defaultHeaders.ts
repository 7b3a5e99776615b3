const CONTENT_POLICY = [
  "default-src 'self'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Pictures need a token, so they are fetched first and shown from memory.
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

/**
 * Every reply has these, unless it gives its own value. They are set on Node's response, since
 * Hono's middleware would build a web `Headers` for each reply, which takes far longer.
 */
export const DEFAULT_HEADERS = new Map([
  // Signing out does not clear the browser's cache.
  ['cache-control', 'no-store'],
  ['content-security-policy', CONTENT_POLICY.join('; ')],
  ['cross-origin-opener-policy', 'same-origin'],
  ['cross-origin-resource-policy', 'same-origin'],
  ['origin-agent-cluster', '?1'],
  ['referrer-policy', 'no-referrer'],
  // The company's other subdomains are not ours to bind.
  ['strict-transport-security', 'max-age=31536000'],
  ['x-content-type-options', 'nosniff'],
  ['x-frame-options', 'DENY'],
]);
