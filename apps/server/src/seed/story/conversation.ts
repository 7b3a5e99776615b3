import { mentionOf, threadApi, type ThreadKind } from '@office/core/threads';

import type { Name } from '../cast';
import type { Stage } from '../stage';

/** `@Name` in the text becomes a mention. */
export type Line = [speaker: Name, text: string, quotesTheLast?: 'quoting'];

/** Gives the id of the last entry. */
export async function converse(
  { as, ids }: Stage,
  thread: ThreadKind,
  id: string,
  lines: Line[],
): Promise<string | undefined> {
  let lastId: string | undefined;
  for (const [speaker, words, quoting] of lines) {
    const text = words.replace(/@(\w+)/g, (_mention, name: Name) => mentionOf(ids[name]));
    const entry = await as[speaker](threadApi(thread).add, {
      params: { id },
      body: { text, quotedId: quoting && lastId },
    });
    lastId = entry.id;
  }
  return lastId;
}
