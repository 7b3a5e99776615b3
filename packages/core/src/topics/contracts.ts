import { z } from 'zod';

import { Audience, AudienceFilter, ChosenAudience } from '../audiences';
import {
  Id,
  Instant,
  pageOf,
  PageQuery,
  SearchText,
  somePeople,
  text,
  TITLE_LIMIT,
  Version,
  type Endpoint,
} from '../common';
import { Member, Person } from '../organization';
import { EntryNumber } from '../subjects';
import { entryText, Quote, type ThreadKind } from '../threads';
import { Poll, PollSettings, Vote, VoterQuery } from './poll';

export const topicThread: ThreadKind = {
  subjectKind: 'topic',
  entryKind: 'post',
  listPath: '/topics/:id/posts',
  entryPath: '/posts/:id',
  limit: 2000,
};

/** The most people in a conversation, besides whoever starts it. */
export const CONVERSATION_LIMIT = 20;

/** What I am told of: every post, only replies and mentions, or only mentions. */
export const Attention = z.enum(
  ['following', 'normal', 'muted'],
  'Choose following, normal or muted.',
);
export type Attention = z.infer<typeof Attention>;

const TopicSummary = z.object({
  id: Id,
  orgId: Id,
  authorId: Id,
  /** A conversation's is the present names of its other people. */
  title: z.string(),
  audience: Audience,
  /** A private exchange, which stays between its people. */
  conversation: z.boolean(),
  /** A conversation's other people. */
  people: z.array(Person),
  /** The posts that are not removed. */
  postCount: z.int(),
  fileCount: z.int(),
  lastPostAt: Instant,
  createdAt: Instant,
  pinned: z.boolean(),
  locked: z.boolean(),
  attention: Attention,
  unreadCount: z.int(),
  /** The post that is marked as its answer or decision. */
  outcome: Quote.nullable(),
});

export const ListedTopic = TopicSummary.extend({
  /** The latest post that is not removed. */
  lastPost: Quote.nullable(),
  /** In a search, the post that matches best. */
  matchingPost: Quote.nullable(),
  hasPoll: z.boolean(),
});
export type ListedTopic = z.infer<typeof ListedTopic>;

export const Topic = TopicSummary.extend({
  author: Person,
  lastNumber: z.int(),
  /** I have read the posts up to this number. */
  readNumber: z.int(),
  firstUnreadNumber: z.int().nullable(),
  /** I followed it when I muted it. */
  followedBefore: z.boolean(),
  poll: Poll.nullable(),
  version: z.int(),
  can: z.object({
    rename: z.boolean(),
    changeAudience: z.boolean(),
    changePoll: z.boolean(),
    markOutcome: z.boolean(),
    moderate: z.boolean(),
  }),
});
export type Topic = z.infer<typeof Topic>;

export const TopicView = z.enum(
  ['all', 'unread', 'following', 'messages'],
  'Choose all, unread, following or messages.',
);
export type TopicView = z.infer<typeof TopicView>;

export const TopicQuery = PageQuery.extend({
  ...AudienceFilter.shape,
  q: SearchText.optional(),
  view: TopicView.default('all'),
});
export type TopicQuery = z.infer<typeof TopicQuery>;

const Title = text(1, TITLE_LIMIT);

export const NewTopic = z.object({
  id: Id.optional(),
  title: Title,
  text: entryText(topicThread.limit),
  audience: ChosenAudience.optional(),
  poll: PollSettings.nullish(),
});
export type NewTopic = z.infer<typeof NewTopic>;

export const ConversationPeople = z.object({
  memberIds: somePeople(CONVERSATION_LIMIT),
});
export type ConversationPeople = z.infer<typeof ConversationPeople>;

export const TopicEdit = z
  .object({
    title: Title,
    pinned: z.boolean(),
    locked: z.boolean(),
    audience: ChosenAudience,
    poll: PollSettings.nullable(),
    version: Version,
  })
  .partial();
export type TopicEdit = z.infer<typeof TopicEdit>;

export const ReadPosts = z.object({
  number: EntryNumber,
  /** The first post that was seen. Mentions of me and replies to me before it stay unread. */
  from: EntryNumber.optional(),
  /** Only the notices of the posts that were seen are read, and my place in the topic stays. */
  keepPlace: z.boolean().optional(),
});
export type ReadPosts = z.infer<typeof ReadPosts>;

export const topicsApi = {
  list: {
    method: 'get',
    path: '/topics',
    summary: 'List or search topics: pinned ones first, then by latest post',
    query: TopicQuery,
    reply: pageOf(ListedTopic),
  },
  create: {
    method: 'post',
    path: '/topics',
    summary: 'Start a topic. Its first post gets the same id',
    body: NewTopic,
    reply: Topic,
  },
  openConversation: {
    method: 'post',
    path: '/conversations',
    summary: 'Get the private topic that I have with just these people, or start it',
    body: ConversationPeople,
    reply: Topic,
  },
  get: { method: 'get', path: '/topics/:id', summary: 'Get a topic', reply: Topic },
  edit: {
    method: 'patch',
    path: '/topics/:id',
    summary: 'Rename, pin or lock a topic, or change its audience or its poll',
    body: TopicEdit,
    reply: Topic,
  },
  remove: { method: 'delete', path: '/topics/:id', summary: 'Delete a topic and its posts' },
  vote: {
    method: 'put',
    path: '/topics/:id/vote',
    summary: 'Vote in a topic’s poll, or change my vote',
    body: Vote,
    reply: Topic,
  },
  voters: {
    method: 'get',
    path: '/topics/:id/voters',
    summary: 'List who voted for one choice of a poll that is not secret',
    query: VoterQuery,
    reply: pageOf(Member),
  },
  endPoll: {
    method: 'post',
    path: '/topics/:id/poll/end',
    summary: 'End a topic’s poll for good',
    reply: Topic,
  },
  markOutcome: {
    method: 'put',
    path: '/topics/:id/outcome',
    summary: 'Mark one post as the topic’s answer or decision, or none',
    body: z.object({ postId: Id.nullable() }),
    reply: Topic,
  },
  attend: {
    method: 'put',
    path: '/topics/:id/attention',
    summary: 'Follow or mute a topic',
    body: z.object({ attention: Attention }),
    reply: Topic,
  },
  markRead: {
    method: 'put',
    path: '/topics/:id/read',
    summary: 'Mark a topic’s posts as read, up to a number',
    body: ReadPosts,
    reply: Topic,
  },
  markUnread: {
    method: 'put',
    path: '/topics/:id/unread',
    summary: 'Mark a topic’s posts as unread, from a number on',
    body: z.object({ number: EntryNumber }),
  },
} as const satisfies Record<string, Endpoint>;
