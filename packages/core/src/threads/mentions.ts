import { lengthOf } from '../common';

/** A stored text names a member as `<@id>`, so that it never holds their name. */
const MENTION = /<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>/g;
// Letters of the scripts that set words apart. In Chinese, text may touch a name on both sides.
const WORD_LETTER = '[\\w\\u00c0-\\u052f]';
const NAME_BEING_TYPED = new RegExp(`(?<!${WORD_LETTER})@((?:[^\\s@]+(?: [^\\s@]*)?)?)$`);
const LONGEST_NAME_SEARCH = 30;

export function mentionOf(memberId: string): string {
  return `<@${memberId}>`;
}

export type TextPart = { words: string } | { memberId: string };

export function partsOf(text: string): TextPart[] {
  return text
    .split(MENTION)
    .flatMap<TextPart>((part, index) =>
      index % 2 ? { memberId: part } : part ? { words: part } : [],
    );
}

/** In order, and as often as each is mentioned. */
export function mentionsIn(text: string): string[] {
  return partsOf(text).flatMap((part) => ('memberId' in part ? part.memberId : []));
}

export function replaceMentions(text: string, wordsFor: (memberId: string) => string): string {
  return text.replace(MENTION, (_mention, memberId: string) => wordsFor(memberId));
}

/** A mention counts as one character, so that a rename never makes a text too long. */
export function entryLength(text: string): number {
  return lengthOf(replaceMentions(text, () => '@'));
}

/** A text as it stands in the box, and whom each `@name` in it stands for. */
export interface TypedText {
  typed: string;
  picked: { id: string; label: string }[];
}

/** Gives namesakes labels of their own. */
function pick(picked: TypedText['picked'], id: string, name: string): TypedText['picked'] {
  if (picked.some((mention) => mention.id === id)) return picked;
  const taken = new Set(picked.map(({ label }) => label));
  let label = `@${name}`;
  for (let count = 2; taken.has(label); count += 1) label = `@${name} (${count})`;
  return [...picked, { id, label }];
}

function labelOf(picked: TypedText['picked'], memberId: string): string {
  return picked.find(({ id }) => id === memberId)?.label ?? '';
}

export function toTyped(text: string, nameOf: (memberId: string) => string): TypedText {
  const picked = mentionsIn(text).reduce<TypedText['picked']>(
    (all, id) => pick(all, id, nameOf(id)),
    [],
  );
  return { typed: replaceMentions(text, (id) => labelOf(picked, id)), picked };
}

export function toStored({ typed, picked }: TypedText): string {
  if (picked.length === 0) return typed;
  const mentions = new Map(picked.map(({ id, label }) => [label, mentionOf(id)]));
  const anyLabel = [...mentions.keys()]
    .sort((one, other) => other.length - one.length)
    .map((label) => label.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
  return typed.replace(
    new RegExp(`(?<!${WORD_LETTER})(?:${anyLabel})(?!${WORD_LETTER})`, 'g'),
    (label) => mentions.get(label) ?? label,
  );
}

/** What follows an `@` just before the caret, up to two words. Null once it names somebody. */
export function nameAtCaret({ typed, picked }: TypedText, caret: number): string | null {
  const before = toStored({ typed: typed.slice(0, caret), picked });
  const name = NAME_BEING_TYPED.exec(replaceMentions(before, () => '\n'))?.[1];
  return name === undefined || name.length > LONGEST_NAME_SEARCH ? null : name;
}

/** Puts a member in place of the name being typed, and says where the caret goes. */
export function completeMention(
  text: TypedText,
  caret: number,
  member: { id: string; displayName: string },
): TypedText & { caret: number } {
  const picked = pick(text.picked, member.id, member.displayName);
  const start = text.typed.lastIndexOf('@', caret - 1);
  const head = `${text.typed.slice(0, start)}${labelOf(picked, member.id)} `;
  return { typed: head + text.typed.slice(caret).replace(/^ /, ''), picked, caret: head.length };
}
