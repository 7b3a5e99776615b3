import { endpointPath, MINUTE, shiftInstant } from '@office/core/common';
import { DOWNLOAD_TYPE, filesApi, type FileLink } from '@office/core/files';
import contentDisposition from 'content-disposition';
import { and, eq, gt } from 'drizzle-orm';

import type { Context, MemberContext, MemberRequestContext } from '../../http/context';
import { found, notFound } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { digest, randomToken } from '../../secrets';
import { identify } from '../organization';
import { serveBlob } from '../storage';
import type { Subject } from '../subjects';
import { PDF_TYPE, THUMBNAIL_TYPE } from './inspect';
import { getFile, type FileRow } from './policy';
import { fileLinks as links } from './tables';

const LINK_LASTS_MS = 5 * MINUTE;
// Browsers start no PDF viewer in a sandbox. The viewer has an origin of its own.
const PDF_POLICY =
  "default-src 'none'; object-src 'self'; frame-src 'self'; style-src 'unsafe-inline'";

function dispositionOf({ name, mediaType }: FileRow): string {
  // Otherwise `Plan 3/2027.pdf` would be taken for a path, and saved as `2027.pdf`.
  const savedAs = name.replace(/[/\\\p{Control}]/gu, '_');
  return contentDisposition(savedAs, {
    type: mediaType === DOWNLOAD_TYPE ? 'attachment' : 'inline',
    fallback: savedAs.replace(/[^ -~]/g, '_'),
  });
}

export async function serveFile(
  context: MemberContext,
  subjects: Subject[],
  id: string,
  range?: string,
): Promise<AfterCommit<Response>> {
  const { file } = await getFile(context, subjects, id);
  const headers = {
    'content-type': file.mediaType,
    'content-disposition': dispositionOf(file),
    ...(file.mediaType === PDF_TYPE && { 'content-security-policy': PDF_POLICY }),
  };
  return serveBlob(context.db, file.blobId, headers, range);
}

export async function serveThumbnail(
  context: MemberContext,
  subjects: Subject[],
  id: string,
): Promise<AfterCommit<Response>> {
  const { file } = await getFile(context, subjects, id);
  if (!file.thumbnailId) throw notFound();
  return serveBlob(context.db, file.thumbnailId, { 'content-type': THUMBNAIL_TYPE });
}

export async function makeLink(
  context: MemberRequestContext,
  subjects: Subject[],
  fileId: string,
): Promise<FileLink> {
  const { db, now, sessionId } = context;
  await getFile(context, subjects, fileId);
  const [key, expiresAt] = [randomToken(), shiftInstant(now, LINK_LASTS_MS)];
  await db.insert(links).values({ keyHash: digest(key), fileId, sessionId, expiresAt });
  const path = endpointPath(filesApi.followLink, { id: fileId });
  return { path: `/api${path}?key=${key}`, expiresAt };
}

/** Whoever made a link, as they stand now: it dies with their session, or with their access. */
export async function asLinkMaker(
  context: Context,
  fileId: string,
  key: string,
): Promise<MemberContext> {
  const { db, now } = context;
  const { sessionId } = await db
    .select()
    .from(links)
    .where(and(eq(links.keyHash, digest(key)), eq(links.fileId, fileId), gt(links.expiresAt, now)))
    .then(found);
  const caller = (await identify(context, sessionId))?.caller;
  if (!caller) throw notFound();
  return { ...context, caller };
}
