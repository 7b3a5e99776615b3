import pg from 'pg';

import { isLoopback } from '../loopback';
import { assertWritable } from './writable';

const CONNECT_MS = 5000;
// node-postgres gives this failure no code.
const OFFERS_NO_TLS = 'The server does not support SSL connections';

// Statements, since `?options=` in the URL would replace start-up options, and PgBouncer refuses them.
const SESSION_SETTINGS = `
  set timezone = 'UTC';
  set datestyle = 'ISO, YMD';
  set default_transaction_isolation = 'read committed';
  set standard_conforming_strings = on;
  set jit = off`;

export interface ConnectorOptions {
  /** Accepts a standby too, for a caller that writes nothing. */
  onlyReads?: boolean;
}

interface Connector {
  pool: pg.Pool;
  borrow: () => Promise<pg.PoolClient>;
  /** Opens a connection outside the pool, which is closed again if `start` fails. */
  open: (start: (client: pg.Client) => Promise<void>) => Promise<pg.Client>;
  /** Whether the database answers a new connection in time. Even a refusal is an answer. */
  answersWithin: (milliseconds: number) => Promise<boolean>;
}

const ignore = (): undefined => undefined;

/** As psql does, uses TLS where another machine offers it. An `sslmode` in the URL overrules this. */
function preferredTls(connectionString: string): pg.ClientConfig['ssl'] {
  const url = new URL(connectionString);
  const isSettled = Boolean(process.env.PGSSLMODE) || /[?&]ssl/.test(url.search) || isLoopback(url);
  return isSettled ? undefined : { rejectUnauthorized: false };
}

/** Makes connections that behave alike, whatever the database's and the URL's own settings. */
export function connectorTo(connectionString: string, { onlyReads }: ConnectorOptions): Connector {
  const settings = {
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Statements started together, with Promise.all, share one round trip and keep their order.
    pipeline: true,
  };

  async function setUp(client: pg.ClientBase): Promise<void> {
    const query = (text: string): Promise<pg.QueryResult> =>
      client.query({ text, query_timeout: CONNECT_MS } as pg.QueryConfig);
    await query(SESSION_SETTINGS);
    if (!onlyReads) await assertWritable(query);
  }

  const preferred = preferredTls(connectionString);
  const pool = new pg.Pool({
    ...settings,
    ssl: preferred,
    idleTimeoutMillis: 0,
    // oxlint-disable-next-line typescript/no-misused-promises -- the pool awaits it
    onConnect: setUp,
  });
  // The pool drops a broken connection by itself; unheard, this event would end the process.
  pool.on('error', ignore);

  function newClient(connectionTimeoutMillis = CONNECT_MS): pg.Client {
    const client = new pg.Client({ ...settings, ssl: pool.options.ssl, connectionTimeoutMillis });
    return client.on('error', () => void client.end());
  }

  /** Each new connection asks for TLS again, since the address may lead to another server by then. */
  function negotiating<T>(connect: () => Promise<T>): Promise<T> {
    return connect().catch((error: Error) => {
      if (!preferred || error.message !== OFFERS_NO_TLS) throw error;
      pool.options.ssl = false;
      return negotiating(connect).finally(() => (pool.options.ssl = preferred));
    });
  }

  return {
    pool,
    borrow: () => negotiating(() => pool.connect()),
    async open(start) {
      const client = await negotiating(() => newClient().connect());
      try {
        await setUp(client);
        await start(client);
        return client;
      } catch (error) {
        await client.end();
        throw error;
      }
    },
    answersWithin: (milliseconds) =>
      negotiating(() => newClient(milliseconds).connect()).then(
        (client) => client.end().then(() => true),
        (error: unknown) => error instanceof pg.DatabaseError,
      ),
  };
}
