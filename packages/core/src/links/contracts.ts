import { z } from 'zod';

import { Id, PAGE_LIMIT, pageOf, repeatable, type Endpoint } from '../common';
import { Person, SomePeople } from '../organization';
import { EntryNumber, SubjectKind, SubjectRef, SubjectStatus } from '../subjects';

/** A subject, or one of the comments or posts under it. */
export const LinkTarget = SubjectRef.extend({ entryNumber: EntryNumber.nullish() });
export type LinkTarget = z.infer<typeof LinkTarget>;

/** What a link shows of a subject, to someone who sees it. */
export const Link = SubjectRef.extend({
  title: z.string(),
  status: SubjectStatus.nullable(),
  /** The subject that it belongs to, such as a task's board. */
  parentId: Id.nullable(),
});
export type Link = z.infer<typeof Link>;

/** An id that is in neither list is unknown, or not the caller's to see. */
export const Links = pageOf(Link).extend({ deletedIds: z.array(Id) });
export type Links = z.infer<typeof Links>;

/** `entryNumber` is always the origin's: the comment or post that the other was made from. */
const OriginLink = Link.extend({ entryNumber: z.int().nullable() });
export type OriginLink = z.infer<typeof OriginLink>;

/** What a subject was made from, and what was made from it, as far as the caller sees them. */
export const Origins = z.object({ origin: OriginLink.nullable(), made: z.array(OriginLink) });
export type Origins = z.infer<typeof Origins>;

export const CopyQuery = SubjectRef.extend({ toKind: SubjectKind, toId: Id });
export type CopyQuery = z.infer<typeof CopyQuery>;

export const MeetingProposal = z.object({ title: z.string(), people: z.array(Person) });
export type MeetingProposal = z.infer<typeof MeetingProposal>;

export const linksApi = {
  list: {
    method: 'get',
    path: '/links',
    summary: 'Name the subjects that links point at',
    query: z.object({ kind: SubjectKind, id: repeatable(Id, PAGE_LIMIT) }),
    reply: Links,
  },
  origins: {
    method: 'get',
    path: '/links/origins',
    summary: 'List what a subject was made from, and what was made from it',
    query: SubjectRef,
    reply: Origins,
  },
  newReaders: {
    method: 'get',
    path: '/links/new-readers',
    summary: 'Say who would newly see a text that is copied from one subject to another',
    query: CopyQuery,
    reply: SomePeople,
  },
  meeting: {
    method: 'get',
    path: '/links/meeting',
    summary: 'Propose the title and the people of a meeting about a subject',
    query: SubjectRef,
    reply: MeetingProposal,
  },
} as const satisfies Record<string, Endpoint>;
