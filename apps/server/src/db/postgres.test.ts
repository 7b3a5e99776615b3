import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { onPostgres } from '../testing/database';
import { rowsOf } from '../testing/migrations';
import { DatabaseUnavailable } from './database';
import { openPostgres } from './postgres';

const TLS_REQUEST = Buffer.from('0000000804d2162f', 'hex');

/** The test database, behind a relay that stands for the network. */
async function openBehindRelay({ options = '', onlyReads = false, host = '127.0.0.1' } = {}) {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const network = {
    isSilent: false,
    tlsRequests: 0,
    cut: () => sockets.forEach((socket) => socket.destroy()),
  };
  const pass = (from, to) => {
    sockets.push(from);
    from.on('data', (data) => network.isSilent || to.write(data));
    from.on('error', () => to.destroy()).on('close', () => to.destroy());
  };
  const relay = createServer((client) => {
    const server = connect(target);
    client.once('data', (first) => (network.tlsRequests += Number(first.equals(TLS_REQUEST))));
    pass(client, server);
    pass(server, client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  url.host = `${host}:${relay.address().port}`;
  if (options) url.search = `options=${encodeURIComponent(options)}`;
  const database = openPostgres(url.href, { onlyReads });
  onTestFinished(() => database.close().then(() => void relay.close()));
  return { database, network, openSockets: () => sockets.filter(({ destroyed }) => !destroyed) };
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

  it('reads dates and isolates transactions alike, whatever the URL’s options', async () => {
    const { database } = await openBehindRelay({
      options: String.raw`-c datestyle=SQL,DMY -c timezone=Asia/Tokyo -c default_transaction_isolation=repeatable\ read -c work_mem=7MB`,
    });
    const query = `select '2027-01-09T08:00Z'::timestamptz::text as instant,
      current_setting('transaction_isolation') as isolation, current_setting('work_mem') as theirs`;

    expect(await rowsOf(database, query)).toEqual([
      { instant: '2027-01-09 08:00:00+00', isolation: 'read committed', theirs: '7MB' },
    ]);
  });

  it('is unavailable while it is read-only, except for a backup', async () => {
    const options = '-c default_transaction_read_only=on';
    const { database, openSockets } = await openBehindRelay({ options });
    const backup = await openBehindRelay({ options, onlyReads: true });

    await expect(rowsOf(database, 'select 1')).rejects.toBeInstanceOf(DatabaseUnavailable);
    await expect.poll(openSockets).toEqual([]);
    expect(await rowsOf(backup.database, 'select 1 as one')).toEqual([{ one: 1 }]);
  });

  it('lets go of a connection that has turned read-only', async () => {
    const { database } = await openBehindRelay();
    const write = () => database.transaction((db) => db.execute('create temp table written ()'));
    await database.connection((db) => db.execute('set default_transaction_read_only = on'));

    await expect(write()).rejects.toBeInstanceOf(DatabaseUnavailable);
    await expect(write()).resolves.toMatchObject({ command: 'CREATE' });
  });

  it('is asked for TLS by each new connection from another machine, and used without it', async () => {
    // Spelled so, loopback passes for another machine.
    const { database, network, openSockets } = await openBehindRelay({ host: '127.1' });

    for (const tlsRequests of [1, 2]) {
      const lost = database.connection((db) =>
        db.execute('select pg_terminate_backend(pg_backend_pid())'),
      );
      await expect(lost).rejects.toThrow('terminating connection');
      expect(network).toMatchObject({ tlsRequests });
      await expect.poll(openSockets).toEqual([]);
    }
    const many = Array.from({ length: 25 }, () => rowsOf(database, 'select 1 as one'));
    expect((await Promise.all(many)).flat()).toHaveLength(25);
  });

  it('keeps no connection on which listening failed', async () => {
    const { database, openSockets } = await openBehindRelay();

    await expect(database.listen('', { onMessage() {}, onDrop() {} })).rejects.toThrow();
    await expect.poll(openSockets).toEqual([]);
  });

  it('is given time for slow work', async () => {
    const { database } = await openBehindRelay();

    expect(await rowsOf(database, 'select 1 as one from pg_sleep(3)')).toEqual([{ one: 1 }]);
  });
});
