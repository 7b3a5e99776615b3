import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Serves the web build. Every screen has a URL, so any path that is no file gets the app. */
export function serveWeb(root: string): Hono {
  return new Hono().get('*', serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
}
