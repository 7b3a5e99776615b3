import { isDeepStrictEqual } from 'node:util';

import {
  addressesOf,
  EVERYONE,
  withMembers,
  type Audience,
  type LimitedAudience,
} from '@office/core/audiences';
import type { Change } from '@office/core/live';

import type { Db } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { namedWrites } from '../../http/namedWrites';
import type { Identified, Subject } from '../subjects';
import { audienceAddresses, CHANNEL, sessionAddress, type Message } from './addresses';

// Both keep a payload under NOTIFY's 8,000 bytes.
const MESSAGES_LIMIT = 7700;
const ADDRESSES_PER_MESSAGE = 150;

function messagesFor(to: string[], change?: Change): string[] {
  const addresses = [...new Set(to)];
  const messages: string[] = [];
  while (addresses.length > 0) {
    const message: Message = { to: addresses.splice(0, ADDRESSES_PER_MESSAGE), change };
    messages.push(JSON.stringify(message));
  }
  return messages;
}

/** Each payload holds as many messages as fit. */
function send(db: Db, messages: string[]): void {
  const lists: string[] = [];
  for (const message of new Set(messages)) {
    const fits = (lists.at(-1)?.length ?? Infinity) + message.length < MESSAGES_LIMIT;
    lists.push(fits ? `${lists.pop()},${message}` : message);
  }
  const cause = JSON.stringify(namedWrites.get(db) ?? null);
  for (const list of lists) db.notify(CHANNEL, `{"cause":${cause},"messages":[${list}]}`);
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
  send(db, messages);
}

export function publishToMembers(db: Db, memberIds: string[], change: Change): void {
  publishToEach(db, [{ memberIds, change }]);
}

/** Tells of many changes, each to its own members, in one statement. */
export function publishToEach(db: Db, events: { memberIds: string[]; change: Change }[]): void {
  send(
    db,
    events.flatMap(({ memberIds, change }) => messagesFor(addressesOf({ memberIds }), change)),
  );
}

type Published<Thing extends Identified> = Pick<Subject<Thing>, 'kind' | 'audienceOf' | 'parentOf'>;

function changeOf<Thing extends Identified>(subject: Published<Thing>, thing: Thing): Change {
  return { kind: subject.kind, id: thing.id, parentId: subject.parentOf?.(thing) };
}

/** The addresses that every one of these audiences takes in. */
function sharedAddresses(audiences: Audience[], orgId: string): string[] {
  const [first = EVERYONE, ...others] = audiences.filter((audience) => audience !== EVERYONE);
  const otherAddresses = others.map((audience) => new Set(addressesOf(audience)));
  return audienceAddresses(first, orgId).filter((address) =>
    otherAddresses.every((addresses) => addresses.has(address)),
  );
}

/**
 * Tells whoever sees these things that they were made or changed. When an audience changes, pass
 * the thing as it was and as it is, in either order: those who lose it then erase it at once.
 */
export function publishChange<Thing extends Identified>(
  { db, caller: { orgId } }: MemberContext,
  subject: Published<Thing>,
  ...things: NoInfer<Thing>[]
): void {
  const audiences = new Map<string, Audience[]>(things.map(({ id }) => [id, []]));
  for (const thing of things) audiences.get(thing.id)?.push(subject.audienceOf(thing));

  const toAll: string[] = [];
  const toThoseStaying: string[] = [];
  for (const thing of things) {
    const change = changeOf(subject, thing);
    const addresses = audienceAddresses(subject.audienceOf(thing), orgId);
    const staying = sharedAddresses(audiences.get(thing.id) ?? [], orgId);
    const isSame = isDeepStrictEqual(new Set(addresses), new Set(staying));
    toAll.push(...messagesFor(addresses, isSame ? change : { ...change, accessChanged: true }));
    if (!isSame) toThoseStaying.push(...messagesFor(staying, { ...change, accessChanged: false }));
  }
  // Whoever keeps their access gets both messages, and the second takes back `accessChanged`.
  send(db, [...toAll, ...toThoseStaying]);
}

/** Tells whoever saw these things that they are gone, so that their devices erase them at once. */
export function publishDeletion<Thing extends Identified>(
  context: MemberContext,
  subject: Published<Thing>,
  ...things: NoInfer<Thing>[]
): void {
  publishEach(
    context,
    things.map((thing) => ({
      audience: subject.audienceOf(thing),
      change: { ...changeOf(subject, thing), accessChanged: true },
    })),
  );
}

/** For what a whole company may do at once, as signing up or voting. The caller is told too. */
export function publishCount(context: MemberContext, audience: Audience, change: Change): void {
  publish(context, withMembers(audience, [context.caller.memberId]), {
    ...change,
    countsOnly: true,
  });
}

/** For people whose access changed: their apps reconnect as who they now are, and refetch. */
export function closeStreams(db: Db, audience: Partial<LimitedAudience>): void {
  send(db, messagesFor(addressesOf(audience)));
}

export function closeSessionStreams(db: Db, sessionIds: string[]): void {
  send(db, messagesFor(sessionIds.map(sessionAddress)));
}
