import { setImmediate as nextTurn } from 'node:timers/promises';

import type { SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { driverError, type Database, type Db, type Listener } from './database';
import { selectBytesOn, type TakeBytes } from './selectBytes';

export type Connection = Pick<Database, 'connection' | 'transaction'>;

const IN_FAILED_TRANSACTION = '25P02';

const nextTick = (): Promise<void> => new Promise((resolve) => process.nextTick(resolve));

/** Once a statement has failed, every later one of its transaction only says so. */
function causeAmong(failures: unknown[]): unknown {
  return failures.find((error) => driverError(error).code !== IN_FAILED_TRANSACTION) ?? failures[0];
}

/** Statements started together leave in one write, which costs more than most of them do. */
function gatherWrites({ connection: { stream } }: pg.Client): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

/** Puts Drizzle and transactions over one driver connection, which its caller holds alone. */
export function connectionOver(client: pg.Client): Connection {
  const enqueued: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  const notifications: string[] = [];
  let isEnding = false;

  // When one branch of a `Promise.all` fails, the others run on, and their later statements
  // would commit by themselves. The logger is Drizzle's one hook before every statement.
  function logQuery(): void {
    if (isEnding) throw new Error('The transaction has already ended');
    gatherWrites(client);
  }

  function enqueue(statement: Promise<unknown>): void {
    enqueued.push(statement.catch((error: unknown) => failures.push(error)));
  }

  function notify(channel: string, payload: string): void {
    if (isEnding) return;
    notifications.push(
      `notify ${client.escapeIdentifier(channel)}, ${client.escapeLiteral(payload)}`,
    );
  }

  /** The database would hold them until the commit anyway, so they are sent last, all in one. */
  function sendNotifications(): void {
    if (notifications.length > 0) enqueue(client.query(notifications.splice(0).join(';')));
  }

  async function commit(): Promise<void> {
    const { stream } = client.connection;
    // Holds back the last statements, so that they leave in one write with the commit.
    stream.cork();
    try {
      // After a failed statement the database refuses to commit, unless the statement never left.
      await nextTick();
      if (failures.length > 0) throw failures[0];
      isEnding = true;
      sendNotifications();
      enqueue(client.query('commit'));
    } finally {
      stream.uncork();
    }
  }

  async function settle(): Promise<void> {
    sendNotifications();
    await Promise.all(enqueued.splice(0));
    isEnding = false;
    if (failures.length > 0) throw causeAmong(failures.splice(0));
  }

  async function transact<T>(work: (db: Db) => Promise<T>): Promise<T> {
    try {
      gatherWrites(client);
      enqueue(client.query('begin'));
      const result = await work(db);
      await commit();
      return result;
    } catch (error) {
      failures.push(error);
      notifications.length = 0;
      isEnding = true;
      await client.query('rollback').finally(nextTurn);
      throw error;
    }
  }

  const db = Object.assign(drizzle(client, { casing: 'snake_case', logger: { logQuery } }), {
    enqueue,
    notify,
    selectBytes(select: SQL, take: TakeBytes) {
      logQuery();
      return selectBytesOn(client, select, take);
    },
  });
  return {
    connection: (work) => work(db).finally(settle),
    transaction: (work) => transact(work).finally(settle),
  };
}

export async function listenOn(
  client: pg.Client,
  channel: string,
  onMessage: Listener['onMessage'],
): Promise<void> {
  client.on(
    'notification',
    (message) => message.channel === channel && onMessage(message.payload ?? ''),
  );
  await client.query(`listen ${client.escapeIdentifier(channel)}`);
}
