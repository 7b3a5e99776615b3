import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { onPostgres } from '../testing/database';
import { rowsOf } from '../testing/migrations';
import { DatabaseUnavailable } from './database';
import { openPostgres } from './postgres';

/** The test database, behind a relay that stands for the network. */
async function openBehindRelay() {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const network = { isSilent: false, cut: () => sockets.forEach((socket) => socket.destroy()) };
  const pass = (from, to) => {
    sockets.push(from);
    from.on('data', (data) => network.isSilent || to.write(data));
    from.on('error', () => to.destroy()).on('close', () => to.destroy());
  };
  const relay = createServer((client) => {
    const server = connect(target);
    pass(client, server);
    pass(server, client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  url.host = `127.0.0.1:${relay.address().port}`;
  const database = openPostgres(url.href);
  onTestFinished(() => database.close().then(() => void relay.close()));
  return { database, network };
}

describe.runIf(onPostgres)('PostgreSQL', () => {
  it.each([
    ['its connection is cut', (network) => network.cut()],
    [
      'it ends the session',
      (_network, db) => db.execute('select pg_terminate_backend(pg_backend_pid())'),
    ],
    ['it goes silent', (network) => (network.isSilent = true)],
  ])('is unavailable when %s, and then recovers', async (_case, fail) => {
    const { database, network } = await openBehindRelay();
    const interrupted = database.transaction(async (db) => {
      await fail(network, db);
      await db.execute('select 1');
    });
    await expect(interrupted).rejects.toBeInstanceOf(DatabaseUnavailable);

    network.isSilent = false;
    expect(await rowsOf(database, 'select 1 as one')).toEqual([{ one: 1 }]);
  });

  it('is given time for slow work', async () => {
    const { database } = await openBehindRelay();

    expect(await rowsOf(database, 'select 1 as one from pg_sleep(3)')).toEqual([{ one: 1 }]);
  });
});
