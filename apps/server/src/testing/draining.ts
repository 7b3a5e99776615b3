import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { sql } from 'drizzle-orm';

/**
 * PostgreSQL delivers a notification a moment after its commit. Adds `drain`, which waits for all
 * that were sent so far, so that what a test set up can't reach a stream that it opens afterwards.
 */
export function withDraining(database) {
  const marks = new EventEmitter();
  let heardChannel;

  return {
    ...database,
    async listen(channel, { onMessage, onDrop }) {
      await database.listen(channel, {
        onMessage: (payload) => marks.emit(payload) || onMessage(payload),
        onDrop() {
          heardChannel = undefined;
          onDrop();
        },
      });
      heardChannel = channel;
    },
    async drain() {
      if (!heardChannel) return;
      const mark = randomUUID();
      const notifying = sql`select pg_notify(${heardChannel}, ${mark})`;
      await Promise.all([once(marks, mark), database.connection((db) => db.execute(notifying))]);
    },
  };
}
