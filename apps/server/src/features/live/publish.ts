import { addressesOf, type Audience, type LimitedAudience } from '@office/core/audiences';
import type { Change } from '@office/core/live';
import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { MemberContext } from '../../http/context';
import type { Identified, Subject } from '../subjects';
import { audienceAddresses, CHANNEL, sessionAddress, type Message } from './addresses';

// Both keep a payload under NOTIFY's 8,000 bytes.
const PAYLOAD_LIMIT = 7900;
const ADDRESSES_PER_MESSAGE = 150;

const sendPayloads = prepared((db, { payloads }: Slots<{ payloads: string[] }>) =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`unnest(${payloads}::text[]) as payload`),
);

function messagesFor(to: string[], change?: Change): string[] {
  const addresses = [...new Set(to)];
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
  if (payloads.length > 0) db.enqueue(sendPayloads(db, { payloads }));
}

/** Tells an audience of a change, once the transaction commits. */
export function publish(context: MemberContext, audience: Audience, change: Change): void {
  publishEach(context, [{ audience, change }]);
}

/** Tells of many changes, each to its own audience, in one statement. */
export function publishEach(
  { db, caller }: MemberContext,
  events: { audience: Audience; change: Change }[],
): void {
  const messages = events.flatMap(({ audience, change }) =>
    messagesFor(audienceAddresses(audience, caller.orgId), change),
  );
  send(db, [...new Set(messages)]);
}

export function publishToMembers(db: Db, memberIds: string[], change: Change): void {
  send(db, messagesFor(addressesOf({ memberIds }), change));
}

/**
 * Tells whoever sees these things that they were made, changed or deleted. When an audience
 * changes, pass the thing as it was and as it is, so that those who lose it hear of that too.
 */
export function publishChange<Thing extends Identified>(
  context: MemberContext,
  subject: Pick<Subject<Thing>, 'kind' | 'audienceOf' | 'parentOf'>,
  ...things: NoInfer<Thing>[]
): void {
  publishEach(
    context,
    things.map((thing) => ({
      audience: subject.audienceOf(thing),
      change: { kind: subject.kind, id: thing.id, parentId: subject.parentOf?.(thing) },
    })),
  );
}

/** For people whose access changed: their apps reconnect as who they now are, and refetch. */
export function closeStreams(db: Db, audience: Partial<LimitedAudience>): void {
  send(db, messagesFor(addressesOf(audience)));
}

export function closeSessionStreams(db: Db, sessionIds: string[]): void {
  send(db, messagesFor(sessionIds.map(sessionAddress)));
}
