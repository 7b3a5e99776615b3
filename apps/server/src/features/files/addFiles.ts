import { randomUUID } from 'node:crypto';

import { searchForm } from '@office/core/common';
import {
  FILE_COUNT_LIMIT,
  type FileTarget,
  type NewFile,
  type StoredFile,
} from '@office/core/files';
import { and, eq, isNull } from 'drizzle-orm';

import { blobStoreOf, type BlobStore, type Chunks } from '../../db/blobs';
import { isAnyOf } from '../../db/sql';
import type { MemberContext, MemberRequestContext } from '../../http/context';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { assertWithinLimit, type Upload } from '../../http/upload';
import { createOnce, idTaken } from '../../http/writes';
import {
  assertRoomFor,
  keepBlobs,
  withNewBlobs,
  type StoredBlob,
  type WriteBlob,
} from '../storage';
import { reportChange } from './changes';
import { mediaTypeOf, thumbnailOf } from './inspect';
import { hangsOn, readFile } from './listFiles';
import { lockTarget, type Host, type Hosts } from './policy';
import { files } from './tables';

interface Received {
  blob: StoredBlob;
  mediaType: string;
  thumbnail?: StoredBlob;
}

function emptyFile(): Refusal {
  return invalid({ body: 'This file is empty.' });
}

async function assertWithinCount(
  { db }: MemberContext,
  { subject, thing }: Host,
  target: FileTarget,
  toCome = 0,
): Promise<void> {
  const limit = subject.files?.limitOf?.(thing) ?? FILE_COUNT_LIMIT;
  const most = target.entryNumber ? Math.min(limit, FILE_COUNT_LIMIT) : limit;
  if ((await db.$count(files, hangsOn(target))) + toCome <= most) return;
  throw conflict('too_many_files', `At most ${most} files can be attached here.`);
}

/** Moves the caller's pending files to a locked target. Gives whether all of them are there now. */
async function attach(
  context: MemberContext,
  host: Host,
  target: FileTarget,
  ids: string[],
): Promise<boolean> {
  const { db, caller } = context;
  const isOwn = and(isAnyOf(files.id, ids), eq(files.uploaderId, caller.memberId));
  const attached = await db
    .update(files)
    .set({ subjectKind: target.kind, subjectId: target.id, entryNumber: target.entryNumber })
    .where(and(isOwn, isNull(files.subjectId)))
    .returning();
  await assertWithinCount(context, host, target);
  await reportChange(context, host, 1, attached);
  return (await db.$count(files, and(isOwn, hangsOn(target)))) === ids.length;
}

export async function attachFiles(
  context: MemberContext,
  hosts: Hosts,
  target: FileTarget,
  ids: string[],
): Promise<void> {
  if (await attach(context, await lockTarget(context, hosts, target), target, ids)) return;
  throw invalid({ fileIds: 'A file is no longer waiting. Upload it again.' });
}

async function receive(store: BlobStore, write: WriteBlob, chunks: Chunks): Promise<Received> {
  const blob = await write(chunks);
  if (blob.size === 0) throw emptyFile();
  const mediaType = await mediaTypeOf(store, blob);
  const thumbnail = await thumbnailOf(store, blob, mediaType);
  return { blob, mediaType, thumbnail: thumbnail && (await write([thumbnail])) };
}

/** Refuses what it can before a byte is read. With no target, the file is left pending. */
export async function addFile(
  asked: MemberRequestContext,
  hosts: Hosts,
  { name, fileId: id = randomUUID() }: NewFile,
  upload: Upload,
  target?: FileTarget,
): Promise<AfterCommit<StoredFile>> {
  const { orgId, memberId: uploaderId } = asked.caller;
  const { fileLimitMb } = asked.config;
  const { length = 1 } = upload;
  const intended = target && (await lockTarget(asked, hosts, target));
  if (length === 0) throw emptyFile();
  assertWithinLimit(length, fileLimitMb);
  // A retry takes no more room.
  if (!(await asked.db.$count(files, eq(files.id, id)))) {
    if (intended) await assertWithinCount(asked, intended, target, 1);
    await assertRoomFor(asked, length);
  }

  // An upload can take long, so everything is checked again at its end.
  async function store(
    context: MemberRequestContext,
    { blob, mediaType, thumbnail }: Received,
  ): Promise<StoredFile> {
    const host = target && (await lockTarget(context, hosts, target));
    const isNew = await createOnce(context.db, files, ['uploaderId'], {
      id,
      orgId,
      uploaderId,
      name,
      searchText: searchForm(name),
      size: blob.size,
      mediaType,
      blobId: blob.id,
      thumbnailId: thumbnail?.id,
      createdAt: asked.now,
    });
    if (host && !(await attach(context, host, target, [id]))) throw idTaken();
    if (isNew) await keepBlobs(context, thumbnail ? [blob, thumbnail] : [blob]);
    return readFile(context, id, host);
  }

  return (services, transact) =>
    withNewBlobs(services, orgId, async (write) => {
      const chunks = upload.chunks(fileLimitMb);
      const received = await receive(blobStoreOf(services.database), write, chunks);
      return transact((context) => store(context, received));
    });
}
