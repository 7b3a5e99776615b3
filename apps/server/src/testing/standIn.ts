import { EventEmitter, once } from 'node:events';

import { serve } from '@hono/node-server';
import { Hono } from 'hono';

import { conflict, forbidden, unauthenticated } from '../http/refusal';
import { startTestApp } from './app';

// The screen tests' server: the real app, behind a switch that makes one session's requests fail.
const REFUSALS = {
  401: unauthenticated(),
  403: forbidden(),
  409: conflict('conflict', 'Someone else changed this while you were editing.'),
};

const app = await startTestApp();
const faults = new Map();
const refusals = new EventEmitter().setMaxListeners(0);

const standIn = new Hono()
  .get('/stand-in/code', (http) => http.json({ code: app.codeFor(http.req.query('email')) }))
  .put('/stand-in/fault', async (http) => {
    const { token, fault } = await http.req.json();
    const session = `Bearer ${token}`;
    faults.set(session, fault);
    if (fault in REFUSALS) refusals.emit(session, fault);
    return http.body(null, 204);
  })
  .all('/api/*', async (http) => {
    const session = http.req.header('authorization');
    const fault = faults.get(session);
    const pass = () => app.http.fetch(http.req.raw, http.env);
    if (!fault || (fault === 'lost' && http.req.method === 'GET')) return pass();
    if (fault === 'lost') {
      faults.delete(session);
      await pass();
      return http.body(null, 502);
    }
    const [status] = fault === 'timeout' ? await once(refusals, session) : [fault];
    return http.json(REFUSALS[status].toJSON(), status);
  });

// Idle connections stay open: Jest, busy loading a file, would miss their closing and reuse them.
const serverOptions = { keepAliveTimeout: 0 };
serve({ fetch: standIn.fetch, hostname: '127.0.0.1', port: 0, serverOptions }, ({ port }) =>
  process.send(`http://127.0.0.1:${port}`),
);
process.on('disconnect', () => app.stop().finally(() => process.exit()));
