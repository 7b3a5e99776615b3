import { z } from 'zod';

import { Id, Instant, pageOf, PageQuery, PlainDate, SearchText, type Endpoint } from '../common';
import { SubjectKind, SubjectStatus } from '../subjects';

export const SearchKind = z.enum([...SubjectKind.options, 'department']);
export type SearchKind = z.infer<typeof SearchKind>;

export const SearchQuery = PageQuery.extend({
  q: SearchText.optional(),
  kind: SearchKind.optional(),
});
export type SearchQuery = z.infer<typeof SearchQuery>;

export const SearchResult = z.object({
  kind: SearchKind,
  id: Id,
  title: z.string(),
  /** The words around the match, or else the start of the thing's text. */
  passage: z.string(),
  /** What the passage is from, where that is not the thing's own text. */
  part: z.enum(['comment', 'post', 'file']).nullable(),
  /** The comment or post to open at. */
  entryNumber: z.int().nullable(),
  /** Such as a task's board, a meeting's location or a member's department. */
  place: z.string().nullable(),
  /** When it takes place, or was written. */
  date: z.union([PlainDate, Instant]).nullable(),
  status: SubjectStatus.nullable(),
});
export type SearchResult = z.infer<typeof SearchResult>;

export const searchApi = {
  search: {
    method: 'get',
    path: '/search',
    summary: 'Find anything that I can open: titles first, and then the most recent',
    query: SearchQuery,
    reply: pageOf(SearchResult),
  },
} as const satisfies Record<string, Endpoint>;
