import type pg from 'pg';

import { connectionOver, listenOn, type Connection } from './connection';
import { DatabaseUnavailable, driverError, type Database } from './database';
import { connectorTo, type ConnectorOptions } from './postgresConnector';

const PROBE_MS = 2500;
// Connection exceptions, a server that is shutting down or starting up, and one turned read-only.
const LOST_CODES = /^(08|57P|25006)/;

export function openPostgres(connectionString: string, options: ConnectorOptions = {}): Database {
  const { pool, borrow, open, answersWithin } = connectorTo(connectionString, options);
  const connections = new WeakMap<pg.PoolClient, Connection>();
  const broken = new WeakSet<pg.PoolClient>();
  const listeners = new Set<pg.Client>();
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));

  /** Tells slow work from a database that has gone silent. */
  async function hangUpIfSilent(client: pg.PoolClient): Promise<void> {
    if (!(await answersWithin(PROBE_MS))) client.connection.stream.destroy();
  }

  function connectionOf(client: pg.PoolClient): Connection {
    const connection = connections.get(client) ?? connectionOver(client);
    connections.set(client, connection);
    return connection;
  }

  async function lend<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
    const client = await borrow().catch(throwUnavailable);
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
    connections: pool.options.max,
    connection: (work) => lend(({ connection }) => connection(work)),
    transaction: (work) => lend(({ transaction }) => transaction(work)),
    async listen(channel, { onMessage, onDrop }) {
      const client = await open((opened) => listenOn(opened, channel, onMessage));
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
