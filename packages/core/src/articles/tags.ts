import { dequal } from 'dequal/lite';
import { z } from 'zod';

import {
  fold,
  Id,
  pageOf,
  PageQuery,
  QueryFlag,
  SearchText,
  singleSpaced,
  text,
  tidy,
  Version,
  type Endpoint,
} from '../common';

export const TAG_NAME_LIMIT = 40;
export const TAG_LIMIT = 20;

const COMMA = /[,，、،]/;
const LEADING_HASHES = /^[#＃]+(?=[^#＃])/;

/** A name as it is stored. The app puts a `#` before it, so one that was typed is dropped. */
export function tagSpelling(name: string): string {
  return singleSpaced(tidy(tidy(name).replace(LEADING_HASHES, '')));
}

/** Names with the same key are one tag. */
export function tagKey(name: string): string {
  return tagSpelling(fold(name));
}

export const TagName = text(1, TAG_NAME_LIMIT).overwrite(tagSpelling);

export function includesTag(names: string[], name: string): boolean {
  return names.map(tagKey).includes(tagKey(name));
}

export function toggleTag(names: string[], name: string): string[] {
  const others = names.filter((other) => tagKey(other) !== tagKey(name));
  return others.length < names.length ? others : [...names, name];
}

/** Keeps the first spelling of each tag. */
export function distinctTags(names: string[]): string[] {
  return names.filter((name, index) => !includesTag(names.slice(0, index), name));
}

export function sameTags(some: string[], others: string[]): boolean {
  return dequal(some.map(tagKey).sort(), others.map(tagKey).sort());
}

/** `one, two` is two names. Text without a name gives a blank one, which is then refused. */
function splitAtCommas(typed: string): string[] {
  const names = typed.split(COMMA).filter((name) => tidy(name) !== '');
  return names.length > 0 ? names : [''];
}

const namesUpToLimit = z
  .array(z.string('Enter text.'), 'List the tags by name.')
  .max(TAG_LIMIT, `Use at most ${TAG_LIMIT} tags.`);

export const TagNames = namesUpToLimit
  .transform((typed) => typed.flatMap(splitAtCommas))
  .pipe(namesUpToLimit)
  .pipe(z.array(TagName))
  .transform(distinctTags);

export const Tag = z.object({
  id: Id,
  name: z.string(),
  version: Version,
  /** Of the articles that the caller sees. Only a list that is asked to be `counted` gives it. */
  articleCount: z.int().optional(),
});
export type Tag = z.infer<typeof Tag>;

export const TagQuery = PageQuery.extend({
  q: SearchText.optional(),
  counted: QueryFlag.optional(),
});
export type TagQuery = z.infer<typeof TagQuery>;

export const TagEdit = z.object({
  name: TagName.refine((name) => !COMMA.test(name), 'Leave out the comma, which parts two tags.'),
  version: Version.optional(),
});
export type TagEdit = z.infer<typeof TagEdit>;

export const tagsApi = {
  list: {
    method: 'get',
    path: '/tags',
    summary: 'Find the tags of the articles that I see',
    query: TagQuery,
    reply: pageOf(Tag),
  },
  rename: {
    method: 'patch',
    path: '/tags/:id',
    summary: 'Rename a tag',
    body: TagEdit,
    reply: Tag,
  },
  merge: {
    method: 'post',
    path: '/tags/:id/merge',
    summary: 'Replace a tag with another on every article',
    body: z.object({ intoId: Id }),
    reply: Tag,
  },
  remove: { method: 'delete', path: '/tags/:id', summary: 'Take a tag off every article' },
} as const satisfies Record<string, Endpoint>;
