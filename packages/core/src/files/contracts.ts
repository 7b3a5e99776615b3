import { z } from 'zod';

import { Id, idList, Instant, pageOf, PageQuery, text, type Endpoint } from '../common';
import { pictureReply } from '../pictures';
import { SubjectRef } from '../subjects';
import { FILE_COUNT_LIMIT, FILE_NAME_LIMIT, FileTarget, StoredFile } from './file';

export const NewFile = z.object({
  name: text(1, FILE_NAME_LIMIT),
  /** Made by the client, so that an upload that is sent twice stores one file. */
  fileId: Id.optional(),
});
export type NewFile = z.infer<typeof NewFile>;

export const FileQuery = SubjectRef.extend(PageQuery.shape);
export type FileQuery = z.infer<typeof FileQuery>;

export const FileLink = z.object({
  /** On this server. It needs no token. */
  path: z.string(),
  expiresAt: Instant,
});
export type FileLink = z.infer<typeof FileLink>;

/** In bytes. */
export const StorageUse = z.object({ used: z.int(), limit: z.int() });
export type StorageUse = z.infer<typeof StorageUse>;

const fileReply = { ...pictureReply, replyType: '*/*' } as const;

export const filesApi = {
  list: {
    method: 'get',
    path: '/files',
    summary: 'List a subject’s own files, oldest first. A comment or a post carries its own',
    query: FileQuery,
    reply: pageOf(StoredFile),
  },
  add: {
    method: 'post',
    path: '/files',
    summary: 'Upload a file to a subject, or to my comment or post',
    query: FileTarget.extend(NewFile.shape),
    upload: true,
    reply: StoredFile,
  },
  addPending: {
    method: 'post',
    path: '/files/pending',
    summary: 'Upload a file for something that is not saved yet. It waits for a day',
    query: NewFile,
    upload: true,
    reply: StoredFile,
  },
  attach: {
    method: 'post',
    path: '/files/attach',
    summary: 'Put my pending files on a subject, or on my comment or post',
    query: FileTarget,
    body: z.object({ fileIds: idList(FILE_COUNT_LIMIT) }),
  },
  limit: {
    method: 'get',
    path: '/files/limit',
    summary: 'Get the size of the largest file that this server takes, in bytes',
    reply: z.object({ size: z.int() }),
  },
  content: {
    method: 'get',
    path: '/files/:id/content',
    summary: 'Get a file’s bytes, or one range of them',
    ...fileReply,
  },
  thumbnail: {
    method: 'get',
    path: '/files/:id/thumbnail',
    summary: 'Get a small, upright copy of a picture',
    ...pictureReply,
  },
  makeLink: {
    method: 'post',
    path: '/files/:id/link',
    summary: 'Make a link to a file. It lasts five minutes, and only while I see the file',
    reply: FileLink,
  },
  followLink: {
    method: 'get',
    path: '/files/:id/link',
    summary: 'Get a file’s bytes by a link',
    access: 'public',
    query: z.object({ key: z.string().max(100) }),
    ...fileReply,
  },
  remove: {
    method: 'delete',
    path: '/files/:id',
    summary: 'Erase a file, as its uploader, its subject’s owner or a moderator',
  },
  storage: {
    method: 'get',
    path: '/organization/storage',
    summary: 'Get the space that the organization’s files and pictures take, as an administrator',
    reply: StorageUse,
  },
} as const satisfies Record<string, Endpoint>;
