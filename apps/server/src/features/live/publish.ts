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
import type { Identified, Subject } from '../subjects';
import { audienceAddresses, sessionAddress, type Message } from './addresses';
import { send } from './send';

/** Tells an audience of a change, once the transaction commits. */
export function publish(context: MemberContext, audience: Audience, change: Change): void {
  publishEach(context, [{ audience, change }]);
}

/** Tells of many changes, each to its own audience. */
export function publishEach(
  { db, caller }: MemberContext,
  events: { audience: Audience; change: Change }[],
): void {
  const messages = events.map(({ audience, change }) => ({
    to: audienceAddresses(audience, caller.orgId),
    changes: [change],
  }));
  send(db, messages);
}

export function publishToMembers(db: Db, memberIds: string[], change: Change): void {
  publishToEach(db, [{ memberIds, change }]);
}

/** Tells of many changes, each to its own members. */
export function publishToEach(db: Db, events: { memberIds: string[]; change: Change }[]): void {
  send(
    db,
    events.map(({ memberIds, change }) => ({ to: addressesOf({ memberIds }), changes: [change] })),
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

function includesAll(addresses: string[], others: string[]): boolean {
  const known = new Set(addresses);
  return others.every((address) => known.has(address));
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
  const versions = new Map<string, Thing[]>(things.map(({ id }) => [id, []]));
  for (const thing of things) versions.get(thing.id)?.push(thing);

  // By version, so that things with the same audience stay neighbours and travel together.
  const toAll: Message[][] = [];
  const toThoseStaying: Message[] = [];
  for (const same of versions.values()) {
    const seen = same.map((thing) => ({
      audience: subject.audienceOf(thing),
      change: changeOf(subject, thing),
    }));
    const staying = sharedAddresses(
      seen.map(({ audience }) => audience),
      orgId,
    );
    for (const [version, { audience, change }] of seen.entries()) {
      const to = audienceAddresses(audience, orgId);
      const isSame = seen.length === 1 || includesAll(staying, to);
      (toAll[version] ??= []).push({
        to,
        changes: [isSame ? change : { ...change, accessChanged: true }],
      });
      if (!isSame) {
        toThoseStaying.push({ to: staying, changes: [{ ...change, accessChanged: false }] });
      }
    }
  }
  // Whoever keeps their access gets both messages, and the second takes back `accessChanged`.
  send(db, [...toAll.flat(), ...toThoseStaying]);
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
  send(db, [{ to: addressesOf(audience), changes: [] }]);
}

export function closeSessionStreams(db: Db, sessionIds: string[]): void {
  send(db, [{ to: sessionIds.map(sessionAddress), changes: [] }]);
}
