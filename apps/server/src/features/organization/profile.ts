import { EVERYONE } from '@office/core/audiences';
import { isEmpty } from '@office/core/common';
import type { MemberDetail, ProfileEdit } from '@office/core/organization';
import type { PictureUpload } from '@office/core/pictures';
import { eq, ne } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import type { MemberContext } from '../../http/context';
import { freshChanges } from '../../http/writes';
import { publish } from '../live';
import { erasePictures, pictures, servePicture, storePicture } from '../pictures';
import { foldedNames, getMember } from './members';
import { members } from './tables';

function lockProfile(context: MemberContext): Promise<MemberDetail> {
  const { memberId } = context.caller;
  lockRow(context.db, members, memberId);
  return getMember(context, memberId);
}

export async function editProfile(
  context: MemberContext,
  edit: ProfileEdit,
): Promise<MemberDetail> {
  const { db } = context;
  const stored = await lockProfile(context);
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const member = { ...stored, ...changes, version: stored.version + 1 };
  const { id, displayName, title, version } = member;
  await db
    .update(members)
    .set({ ...changes, version, ...foldedNames(displayName, title) })
    .where(eq(members.id, id));
  publish(context, EVERYONE, { kind: 'member', id });
  return member;
}

/** Replaces the caller's photo, or with null removes it. The one before is erased. */
export async function setPhoto(
  context: MemberContext,
  upload: PictureUpload | null,
): Promise<MemberDetail> {
  const { db } = context;
  const member = await lockProfile(context);
  const { id } = member;
  const photoId = upload && (await storePicture(context, { kind: 'member', id }, upload)).id;
  await erasePictures(db, 'member', [id], photoId ? ne(pictures.id, photoId) : undefined);
  await db.update(members).set({ photoId }).where(eq(members.id, id));
  publish(context, EVERYONE, { kind: 'member', id });
  return { ...member, photoId };
}

export async function servePhoto(
  context: MemberContext,
  memberId: string,
  photoId: string,
): Promise<Response> {
  const { id } = await getMember(context, memberId);
  return servePicture(context.db, { kind: 'member', id }, photoId);
}
