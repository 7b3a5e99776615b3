import type { Change } from '@office/core/live';
import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { addressesOf, CHANNEL, type Audience, type Message } from './addresses';

// Both keep a payload under NOTIFY's 8,000 bytes.
const PAYLOAD_LIMIT = 7900;
const ADDRESSES_PER_MESSAGE = 150;

const notifyEach = prepared((db, { payloads }: Slots<{ payloads: string[] }>) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`unnest(${payloads}::text[]) as payload`),
);

function messagesFor(audience: Audience, change?: Change): string[] {
  const addresses = addressesOf(audience);
  const messages: string[] = [];
  while (addresses.length > 0) {
    const message: Message = { to: addresses.splice(0, ADDRESSES_PER_MESSAGE), change };
    messages.push(JSON.stringify(message));
  }
  return messages;
}

/** A payload holds as many messages as fit, one on each line. */
function send(db: Db, messages: string[]): void {
  const payloads: string[] = [];
  for (const message of messages) {
    const fits = (payloads.at(-1)?.length ?? Infinity) + message.length < PAYLOAD_LIMIT;
    payloads.push(fits ? `${payloads.pop()}\n${message}` : message);
  }
  if (payloads.length > 0) db.enqueue(notifyEach(db, { payloads }));
}

/** Tells of a change once the transaction commits. Name who saw the thing before it, and after. */
export function publish(db: Db, audience: Audience, change: Change): void {
  publishEach(db, [{ audience, change }]);
}

/** Tells of many changes, each to its own audience, in one statement. */
export function publishEach(db: Db, news: { audience: Audience; change: Change }[]): void {
  const messages = news.flatMap(({ audience, change }) => messagesFor(audience, change));
  send(db, messages);
}

/** For people whose access changed: their apps reconnect as who they now are, and refetch. */
export function closeStreams(db: Db, audience: Audience): void {
  send(db, messagesFor(audience));
}
