import { z } from 'zod';

import { Id, Instant, pageOf, PageQuery, text, Version, type Endpoint } from '../common';
import { StoredFile } from '../files';
import { Member, MemberQuery, Person } from '../organization';
import { EntryNumber, type SubjectKind } from '../subjects';
import { entryLength, mentionsIn } from './mentions';
import { ReactionChange, Reactions } from './reactions';

const MENTION_LIMIT = 50;

/** How one feature mounts the thread. */
export interface ThreadKind {
  subjectKind: SubjectKind;
  entryKind: 'comment' | 'post';
  listPath: `/${string}/:id/${string}`;
  entryPath: `/${string}/:id`;
  /** The most characters in an entry. */
  limit: number;
}

/** What an entry says and who said it, as a quote or a preview shows it. */
export const Quote = z.object({
  id: Id,
  number: z.int(),
  author: Person,
  /** Blank once deleted. `<@id>` stands for one of `mentions`. */
  text: z.string(),
  mentions: z.array(Person),
  deleted: z.boolean(),
});
export type Quote = z.infer<typeof Quote>;

/** A comment or a post. Of the five optional ids, it has that of its subject. */
export const Entry = Quote.extend({
  activityId: Id.optional(),
  articleId: Id.optional(),
  scheduleItemId: Id.optional(),
  taskId: Id.optional(),
  topicId: Id.optional(),
  authorId: Id,
  quotedId: Id.nullable(),
  quote: Quote.nullable(),
  createdAt: Instant,
  editedAt: Instant.nullable(),
  ...Reactions.shape,
  files: z.array(StoredFile),
  version: z.int(),
  can: z.object({ edit: z.boolean(), delete: z.boolean() }),
});
export type Entry = z.infer<typeof Entry>;

export const EntryPage = pageOf(Entry).extend({
  /** The number of the thread's latest entry, or 0. */
  lastNumber: z.int(),
  /** Why the thread takes no entries, or null while it does. */
  closed: z.string().nullable(),
  /** Those given to the subject itself. */
  reactions: Reactions.shape.reactions,
  /** How many of the things that the caller sees were made from the subject or its entries. */
  madeCount: z.int(),
});
export type EntryPage = z.infer<typeof EntryPage>;

export const EntryQuery = PageQuery.extend({ from: EntryNumber.default(1) });
export type EntryQuery = z.infer<typeof EntryQuery>;

export function entryText(limit: number): z.ZodString {
  return text(1, Infinity)
    .refine((value) => entryLength(value) <= limit, `Use at most ${limit} characters.`)
    .refine(
      (value) => mentionsIn(value).length <= MENTION_LIMIT,
      `Mention at most ${MENTION_LIMIT} people.`,
    )
    .meta({
      minLength: 1,
      maxLength: limit,
      description: '`<@id>` mentions a member, and counts as one character.',
    });
}

const EntryFields = z.object({ text: z.string(), quotedId: Id.nullish() });
const NewEntry = EntryFields.extend({ id: Id.optional() });
export type NewEntry = z.infer<typeof NewEntry>;
const EntryEdit = EntryFields.extend({ version: Version.optional() });
export type EntryEdit = z.infer<typeof EntryEdit>;

const MemberPage = pageOf(Member);

type OnThread = Omit<Endpoint, 'path'> & { path: ThreadKind['listPath'] };
type OnEntry = Omit<Endpoint, 'path'> & { path: ThreadKind['entryPath'] };

export type ThreadApi = {
  list: OnThread & { query: typeof EntryQuery; reply: typeof EntryPage };
  add: OnThread & { body: typeof NewEntry; reply: typeof Entry };
  mentionable: OnThread & { query: typeof MemberQuery; reply: typeof MemberPage };
  edit: OnEntry & { body: typeof EntryEdit; reply: typeof Entry };
  react: Omit<Endpoint, 'path'> & {
    path: `${ThreadKind['entryPath']}/reactions`;
    body: typeof ReactionChange;
    reply: typeof Reactions;
  };
  remove: OnEntry;
};

export function threadApi({
  subjectKind,
  entryKind,
  listPath,
  entryPath,
  limit,
}: ThreadKind): ThreadApi {
  const limited = { text: entryText(limit) };
  return {
    list: {
      method: 'get',
      path: listPath,
      summary: `List the ${subjectKind}’s ${entryKind}s in order, from any number`,
      query: EntryQuery,
      reply: EntryPage,
    },
    add: {
      method: 'post',
      path: listPath,
      summary: `Add a ${entryKind} to the ${subjectKind}`,
      body: NewEntry.extend(limited),
      reply: Entry,
    },
    mentionable: {
      method: 'get',
      path: `${listPath}/mentionable`,
      summary: `Find the members who see the ${subjectKind}, to mention them`,
      query: MemberQuery,
      reply: MemberPage,
    },
    edit: {
      method: 'patch',
      path: entryPath,
      summary: `Edit my ${entryKind}`,
      body: EntryEdit.extend(limited),
      reply: Entry,
    },
    react: {
      method: 'put',
      path: `${entryPath}/reactions`,
      summary: `Give a ${entryKind} a reaction, or take mine back`,
      body: ReactionChange,
      reply: Reactions,
    },
    remove: {
      method: 'delete',
      path: entryPath,
      summary: `Erase a ${entryKind}, as its author or a moderator`,
    },
  };
}
