import { dequal } from 'dequal';

import type { Db } from '../../db/database';
import { namedWrites } from '../../http/namedWrites';
import { CHANNEL, type Message } from './addresses';

// These keep a payload under NOTIFY's 8,000 bytes.
const MESSAGES_LIMIT = 7700;
const ADDRESSES_PER_MESSAGE = 150;
const CHANGES_PER_MESSAGE = 8;

/** Joins neighbours that go to the same people, as the dates of a series do. Their order stays. */
function joined(messages: Message[]): Message[] {
  const runs: Message[] = [];
  for (const { to, changes } of messages) {
    const last = runs.at(-1);
    const hasRoom = last && last.changes.length + changes.length <= CHANGES_PER_MESSAGE;
    if (hasRoom && dequal(last.to, to)) last.changes.push(...changes);
    else runs.push({ to, changes: [...changes] });
  }
  return runs;
}

function textsOf({ to, changes }: Message): string[] {
  const addresses = [...new Set(to)];
  const texts: string[] = [];
  while (addresses.length > 0) {
    const message: Message = { to: addresses.splice(0, ADDRESSES_PER_MESSAGE), changes };
    texts.push(JSON.stringify(message));
  }
  return texts;
}

/** They reach every process when the transaction commits. Each payload holds as many as fit. */
export function send(db: Db, messages: Message[]): void {
  const lists: string[] = [];
  for (const text of new Set(joined(messages).flatMap(textsOf))) {
    const fits = (lists.at(-1)?.length ?? Infinity) + text.length < MESSAGES_LIMIT;
    lists.push(fits ? `${lists.pop()},${text}` : text);
  }
  const cause = JSON.stringify(namedWrites.get(db) ?? null);
  for (const list of lists) db.notify(CHANNEL, `{"cause":${cause},"messages":[${list}]}`);
}
