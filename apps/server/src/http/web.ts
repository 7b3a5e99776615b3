import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { except } from 'hono/combine';

/** The build names these files after their content. */
const HASHED = /^\/assets\/|\.woff2$/;

function setCaching(_file: string, http: Context): void {
  const isHashed = HASHED.test(http.req.path);
  http.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  http.header('vary', 'Accept-Encoding');
}

function namesFile({ req: { path } }: Context): boolean {
  return HASHED.test(path) || path.includes('.');
}

/** Serves the web build. Every screen has a URL, so a path that names no file gets the app. */
export function serveWeb(root: string): Hono {
  const files = { root, precompressed: true, onFound: setCaching };
  return new Hono().get(
    '*',
    serveStatic(files),
    except(namesFile, serveStatic({ ...files, path: 'index.html' })),
  );
}
