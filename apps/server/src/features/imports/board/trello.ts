import { linkTo } from '@office/core/articles';
import { LabelColor, type NewLabel } from '@office/core/boards';
import { Instant, wallClockAt } from '@office/core/common';
import type { ImportProblem } from '@office/core/imports';
import type { Say } from '@office/core/languages';
import { z } from 'zod';

import { assertFewEnough, refuseFile } from '../file';
import { grouped } from '../grouped';
import { attempt, BadEntry, placeOf } from '../problems';
import { oneLine, paragraphs } from '../texts';
import type { SourceBoard, SourceCard } from './source';

const listOf = <Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const Text = z.string().catch('');
const Ordered = z.object({ name: Text, pos: z.coerce.number().catch(0) });
const Closed = z.boolean().catch(false);
const Member = z.object({ id: Text, fullName: Text, username: Text });
const Label = z.object({ id: Text, name: Text, color: Text });
const Checklist = Ordered.extend({
  idCard: Text,
  checkItems: listOf(Ordered.extend({ state: Text })),
});

const Card = Ordered.extend({
  id: z.string(),
  idList: z.string(),
  desc: Text,
  closed: Closed,
  due: Instant.nullish(),
  dueComplete: Closed,
  dateLastActivity: Instant.nullish().catch(null),
  idLabels: listOf(z.string()),
  idMembers: listOf(z.string()),
  attachments: listOf(z.object({ name: Text, url: Text })),
});

const Comment = z.object({
  type: z.enum(['commentCard', 'copyCommentCard']),
  date: Instant,
  data: z.object({ text: z.string(), card: z.object({ id: z.string() }) }),
  idMemberCreator: Text,
  memberCreator: Member.nullish(),
});

/** Cards and actions are checked one by one, so that a bad one spoils no other. */
const Export = z.object({
  id: Text,
  name: Text,
  lists: z.array(Ordered.extend({ id: z.string(), closed: Closed })),
  cards: z.array(z.unknown()),
  actions: listOf(z.unknown()),
  labels: listOf(Label),
  members: listOf(Member),
  checklists: listOf(Checklist),
});

const ACTIONS_EXPORTED = 1000;
const HUES = ['green', 'yellow', 'orange', 'red', 'purple', 'blue', 'sky', 'lime', 'pink', 'black'];
const OTHER_COLORS: Record<string, LabelColor> = { sky: 'teal', lime: 'green', black: 'grey' };

function parse(text: string): z.infer<typeof Export> {
  try {
    return Export.parse(JSON.parse(text));
  } catch {
    return refuseFile('This is not a whole Trello board. Export it again with “Export as JSON”.');
  }
}

function inOrder<Item extends { pos: number }>(items: Item[]): Item[] {
  return items.toSorted((one, other) => one.pos - other.pos);
}

function nameOf({ fullName, username }: z.infer<typeof Member>): string {
  return oneLine(fullName) || oneLine(username);
}

function colorName(hue: string, shade: string, say: Say): string {
  const color = HUES.includes(hue) ? say(hue) : hue;
  if (shade === 'dark') return say('Dark {{color}}', { color });
  if (shade === 'light') return say('Light {{color}}', { color });
  return color.replace(/^./, (letter) => letter.toUpperCase());
}

/** A label that is only a colour, such as `blue_dark`, is named after it: "Dark blue". */
function labelOf({ name, color }: z.infer<typeof Label>, say: Say): NewLabel {
  const [hue = '', shade = ''] = color.split('_');
  return {
    name: oneLine(name) || colorName(hue, shade, say),
    color: LabelColor.catch('grey').parse(OTHER_COLORS[hue] ?? hue),
  };
}

/** A task has one checklist, so the steps of several say which they were on. */
function stepsOf(checklists: z.infer<typeof Checklist>[] = []): SourceCard['steps'] {
  return inOrder(checklists).flatMap((checklist) =>
    inOrder(checklist.checkItems).map(({ name, state }) => ({
      text: checklists.length > 1 ? `${checklist.name}: ${name}` : name,
      done: state === 'complete',
    })),
  );
}

/** The export holds no files, only where Trello keeps them. */
function descriptionOf({ desc, attachments }: z.infer<typeof Card>, say: Say): string {
  const links = attachments.map(({ name, url }) => `- ${linkTo(url, name || url)}`);
  return paragraphs(desc, links.length > 0 && say('Attachments:'), links.join('\n'));
}

export function readTrello(
  text: string,
  timeZone: string,
  say: Say,
  problems: ImportProblem[],
): SourceBoard {
  const board = parse(text);
  assertFewEnough(board.cards.length, 'cards');
  const lists = new Map(
    inOrder(board.lists).map(({ id, name, closed }) => [id, { name, isArchived: closed }]),
  );
  const labels = new Map(board.labels.map((label) => [label.id, labelOf(label, say)]));
  const people = new Map(board.members.map((member) => [member.id, nameOf(member)]));
  const checklists = grouped(board.checklists, ({ idCard }) => idCard);
  const comments = grouped(
    board.actions.flatMap((action) => Comment.safeParse(action).data ?? []).reverse(),
    ({ data }) => data.card.id,
  );
  if (board.actions.length === ACTIONS_EXPORTED) {
    const message = `Trello exports a board’s last ${ACTIONS_EXPORTED} changes, so older comments are missing.`;
    problems.push({ where: 'Comments', message, leftOut: false });
  }

  const cards = board.cards.flatMap((given, index) => {
    const where = placeOf(`Card ${index + 1}`, Ordered.safeParse(given).data?.name);
    return attempt(where, problems, () => {
      const { data: card, error } = Card.safeParse(given);
      if (!card) throw new BadEntry(`Its “${error.issues[0]?.path.join('.')}” can’t be read.`);
      const list = lists.get(card.idList);
      if (!list) throw new BadEntry('Its list is not in the file.');
      return {
        where,
        pos: card.pos,
        id: card.id,
        title: card.name,
        description: descriptionOf(card, say),
        list,
        labels: card.idLabels.flatMap((id) => labels.get(id)?.name ?? []),
        people: card.idMembers.flatMap((id) => people.get(id) ?? []),
        dueDate: card.due ? wallClockAt(card.due, timeZone).date : null,
        progress: card.dueComplete ? 100 : 0,
        steps: stepsOf(checklists.get(card.id)),
        comments: (comments.get(card.id) ?? []).map(({ memberCreator, ...comment }) => ({
          author: memberCreator
            ? nameOf(memberCreator)
            : (people.get(comment.idMemberCreator) ?? ''),
          text: comment.data.text,
          createdAt: comment.date,
        })),
        isArchived: card.closed,
        changedAt: card.dateLastActivity,
      };
    });
  });

  // Every Trello board starts with six labels that have no name.
  const inUse = new Set([
    ...board.labels.map(({ name }) => oneLine(name)),
    ...cards.flatMap((card) => card.labels),
  ]);
  return {
    sourceId: oneLine(board.id) || null,
    name: board.name,
    lists: [...lists.values()],
    labels: [...labels.values()].filter(({ name }) => inUse.has(name)),
    people: [...people.values()],
    cards: inOrder(cards),
  };
}
