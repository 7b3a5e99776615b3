import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { DatabaseUnavailable, type Database, type Db } from './database';
import { inTransaction } from './transaction';

export function openPostgres(connectionString: string): Database {
  const settings = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    // Statements started together, with Promise.all, share one round trip and keep their order.
    pipeline: true,
    options: '-c timezone=UTC -c jit=off',
  };
  const pool = new pg.Pool({ ...settings, idleTimeoutMillis: 0 });
  const handles = new WeakMap<pg.PoolClient, Db>();
  const listeners = new Set<pg.Client>();
  // The pool drops a broken connection by itself; unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  async function lend<T>(work: (db: Db, client: pg.PoolClient) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DatabaseUnavailable(cause.message, { cause });
    });
    const db = handles.get(client) ?? drizzle({ client, casing: 'snake_case' });
    handles.set(client, db);
    try {
      return await work(db, client);
    } finally {
      client.release();
    }
  }

  return {
    connection: (work) => lend((db) => work(db)),
    transaction: (work) =>
      lend((db, client) =>
        inTransaction(
          (statement) => client.query(statement),
          () => work(db),
        ),
      ),
    async listen(channel, { onMessage, onDrop }) {
      const client = new pg.Client({ ...settings, keepAlive: true });
      client.on('error', () => void client.end());
      client.on('notification', ({ payload = '' }) => onMessage(payload));
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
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
