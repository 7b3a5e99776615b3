import pg from 'pg';

import { connectionOver, listenOn, type Connection } from './connection';
import { DatabaseUnavailable, driverError, type Database } from './database';

const CONNECT_MS = 5000;
const PROBE_MS = 2500;
// Connection exceptions, and a server that is shutting down or starting up.
const LOST_CODES = /^(08|57P)/;

const ignore = (): undefined => undefined;

export function openPostgres(connectionString: string): Database {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Statements started together, with Promise.all, share one round trip and keep their order.
    pipeline: true,
    options: '-c timezone=UTC -c datestyle=ISO -c jit=off',
  };
  const pool = new pg.Pool({ ...settings, idleTimeoutMillis: 0 });
  const connections = new WeakMap<pg.PoolClient, Connection>();
  const broken = new WeakSet<pg.PoolClient>();
  const listeners = new Set<pg.Client>();
  // The pool drops a broken connection by itself; unheard, these events would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));

  /** Tells slow work from a database that has gone silent. Even a refusal is an answer. */
  async function hangUpIfSilent(client: pg.PoolClient): Promise<void> {
    const probe = new pg.Client({ connectionString, connectionTimeoutMillis: PROBE_MS });
    try {
      await probe.on('error', ignore).connect();
      await probe.end();
    } catch (error) {
      if (!(error instanceof pg.DatabaseError)) client.connection.stream.destroy();
    }
  }

  function connectionOf(client: pg.PoolClient): Connection {
    const connection = connections.get(client) ?? connectionOver(client);
    connections.set(client, connection);
    return connection;
  }

  async function lend<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(throwUnavailable);
    const watchdog = setInterval(() => void hangUpIfSilent(client), PROBE_MS);
    try {
      return await work(connectionOf(client));
    } catch (error) {
      if (LOST_CODES.test(driverError(error).code ?? '')) broken.add(client);
      if (broken.has(client)) throwUnavailable(error);
      throw error;
    } finally {
      clearInterval(watchdog);
      client.release(broken.has(client));
    }
  }

  return {
    connection: (work) => lend(({ connection }) => connection(work)),
    transaction: (work) => lend(({ transaction }) => transaction(work)),
    async listen(channel, { onMessage, onDrop }) {
      const client = new pg.Client(settings);
      client.on('error', () => void client.end());
      await client.connect();
      await listenOn(client, channel, onMessage);
      listeners.add(client);
      client.once('end', () => {
        listeners.delete(client);
        onDrop();
      });
    },
    async close() {
      await Promise.all([pool, ...listeners].map((open) => open.end()));
    },
  };
}

function throwUnavailable(error: unknown): never {
  const { message, code } = driverError(error);
  throw new DatabaseUnavailable(
    `The database of DATABASE_URL can’t be reached: ${message || code}`,
  );
}
