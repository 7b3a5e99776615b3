import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';

const PROGRAM = join(import.meta.dirname, '../../apps/server/dist/office-collab.js');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The built product on a throw-away data folder. It inherits none of the caller's settings. */
export async function startProduct(settings = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'office-e2e-'));
  const port = await freePort();
  const url = `http://localhost:${port}`;
  let output = '';
  let child, exited;

  async function start() {
    output = '';
    child = spawn(process.execPath, [PROGRAM], {
      env: { PORT: String(port), DATA_DIR: join(folder, 'data'), ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exited = once(child, 'exit');
    child.stdout.on('data', (chunk) => (output += chunk));
    await expect.poll(() => output, { timeout: 100_000 }).toContain(url);
  }

  async function stop() {
    child.kill();
    await exited;
  }

  await start();
  return {
    url,
    start,
    stop,
    send: (path, init) => fetch(url + path, init),
    /** Takes the oldest unread code for an address off the server's console. */
    async codeFor(email) {
      const lead = `Sign-in code for ${email}: `;
      await expect.poll(() => output, { intervals: [10] }).toContain(lead);
      const code = output.split(lead)[1].slice(0, 6);
      output = output.replace(lead, '');
      return code;
    },
    async dispose() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}
