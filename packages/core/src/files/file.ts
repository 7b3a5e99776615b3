import { z } from 'zod';

import { Id, Instant } from '../common';
import { Person } from '../organization';
import { EntryNumber, SubjectRef } from '../subjects';

export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

/** On one subject, comment or post. */
export const FILE_COUNT_LIMIT = 100;
export const ACTIVITY_FILE_COUNT_LIMIT = 500;
export const FILE_NAME_LIMIT = 255;

/** The type of every file that is downloaded, and never shown in place. */
export const DOWNLOAD_TYPE = 'application/octet-stream';

export const StoredFile = z.object({
  id: Id,
  name: z.string(),
  /** In bytes. */
  size: z.int(),
  /** A picture's or a PDF's own, as its bytes show. Otherwise `application/octet-stream`. */
  mediaType: z.string(),
  hasThumbnail: z.boolean(),
  uploader: Person,
  createdAt: Instant,
  can: z.object({ remove: z.boolean() }),
});
export type StoredFile = z.infer<typeof StoredFile>;

/** What a file hangs on: a subject or, with `entryNumber`, one of its comments or posts. */
export const FileTarget = SubjectRef.extend({ entryNumber: EntryNumber.optional() });
export type FileTarget = z.infer<typeof FileTarget>;
