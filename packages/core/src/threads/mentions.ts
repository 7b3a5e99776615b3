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

type TextPart = { words: string } | { memberId: string };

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

/** How a mention reads while its text is being written: `@` and a name. */
export interface MentionLabel {
  id: string;
  label: string;
}

/** A text being written, in its stored form, and a label for each member mentioned so far. */
export interface Writing {
  text: string;
  labels: MentionLabel[];
}

/** Namesakes get labels of their own. */
export function withLabel(labels: MentionLabel[], id: string, name: string): MentionLabel[] {
  if (labels.some((known) => known.id === id)) return labels;
  const taken = new Set(labels.map(({ label }) => label));
  let label = `@${name}`;
  for (let count = 2; taken.has(label); count += 1) label = `@${name} (${count})`;
  return [...labels, { id, label }];
}

export function toTyped({ text, labels }: Writing): string {
  return replaceMentions(
    text,
    (memberId) => labels.find(({ id }) => id === memberId)?.label ?? mentionOf(memberId),
  );
}

export function toStored(typed: string, labels: MentionLabel[]): string {
  if (labels.length === 0) return typed;
  const mentions = new Map(labels.map(({ id, label }) => [label, mentionOf(id)]));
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
export function nameAtCaret(writing: Writing, caret: number): string | null {
  const before = toStored(toTyped(writing).slice(0, caret), writing.labels);
  const name = NAME_BEING_TYPED.exec(replaceMentions(before, () => '\n'))?.[1];
  return name === undefined || name.length > LONGEST_NAME_SEARCH ? null : name;
}

/** Puts a member in place of the name being typed, and says where the caret goes. */
export function completeMention(
  writing: Writing,
  caret: number,
  { id, displayName }: { id: string; displayName: string },
): { writing: Writing; caret: number } {
  const typed = toTyped(writing);
  const labels = withLabel(writing.labels, id, displayName);
  const label = toTyped({ text: mentionOf(id), labels });
  const head = `${typed.slice(0, typed.lastIndexOf('@', caret - 1))}${label} `;
  const tail = typed.slice(caret).replace(/^ /, '');
  return { writing: { text: toStored(head + tail, labels), labels }, caret: head.length };
}
