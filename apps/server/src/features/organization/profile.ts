import { EVERYONE } from '@office/core/audiences';
import type { EmailCodeProof } from '@office/core/auth';
import { isEmpty } from '@office/core/common';
import type { MemberDetail, Profile, ProfileEdit } from '@office/core/organization';
import { eq, ne, sql } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import type { MemberContext, MemberRequestContext } from '../../http/context';
import type { Refusal } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { freshChanges } from '../../http/writes';
import { accounts, canonicalAddress, changeAddress } from '../auth';
import { publish } from '../live';
import { erasePictures, pictures, servePicture, type StorePicture } from '../pictures';
import { logChanges } from './changeLog';
import { deleteInvitations } from './invitations';
import { foldedNames, getMember } from './members';
import { invitations, members } from './tables';

function lockProfile(context: MemberContext, memberId: string): Promise<MemberDetail> {
  lockRow(context.db, members, memberId);
  return getMember(context, memberId);
}

export async function editProfile(
  context: MemberContext,
  edit: ProfileEdit,
  memberId = context.caller.memberId,
): Promise<MemberDetail> {
  const { db } = context;
  const stored = await lockProfile(context, memberId);
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const member = { ...stored, ...changes, version: stored.version + 1 };
  const { id, version } = member;
  await db
    .update(members)
    .set({ ...changes, version, ...foldedNames(member) })
    .where(eq(members.id, id));
  publish(context, EVERYONE, { kind: 'member', id });
  return member;
}

/** An administrator's edit of a profile, which unlike one's own is logged. */
export async function correctProfile(
  context: MemberContext,
  memberId: string,
  corrections: Partial<Profile>,
): Promise<void> {
  await editProfile(context, corrections, memberId);
  await logChanges(context, { kind: 'profile_corrected', memberId });
}

export async function changeEmail(
  context: MemberRequestContext,
  proof: EmailCodeProof,
): Promise<Refusal | void> {
  const { memberId } = context.caller;
  const email = canonicalAddress(proof.email);
  if (email === context.account.email) return;
  const neverJoined = sql`not exists (select from ${members} where ${members.userId} = ${accounts.id})`;
  const refusal = await changeAddress(context, { ...proof, email }, neverJoined);
  if (refusal) return refusal;
  await deleteInvitations(context, eq(invitations.email, email));
  await logChanges(context, { kind: 'email_changed', memberId });
  publish(context, EVERYONE, { kind: 'member', id: memberId });
}

/** Replaces the caller's photo, or with null removes it. The one before is erased. */
export async function setPhoto(
  context: MemberContext,
  store: StorePicture | null,
): Promise<MemberDetail> {
  const { db } = context;
  const member = await lockProfile(context, context.caller.memberId);
  const { id } = member;
  const photoId = store && (await store({ kind: 'member', id })).id;
  await erasePictures(db, 'member', [id], photoId ? ne(pictures.id, photoId) : undefined);
  await db.update(members).set({ photoId }).where(eq(members.id, id));
  publish(context, EVERYONE, { kind: 'member', id });
  return { ...member, photoId };
}

export async function servePhoto(
  context: MemberContext,
  memberId: string,
  photoId: string,
): Promise<AfterCommit<Response>> {
  const { id } = await getMember(context, memberId);
  return servePicture(context.db, { kind: 'member', id }, photoId);
}
