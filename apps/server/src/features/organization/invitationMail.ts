import { DAY, shiftInstant, singleSpaced } from '@office/core/common';
import type { Language } from '@office/core/languages';
import { INVITATION_DAYS } from '@office/core/organization';
import { and, desc, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { Context, RequestContext } from '../../http/context';
import { speakers } from '../../languages';
import type { Mail } from '../../mail/mailer';
import { countDueMail, isQueued, queueMail } from '../../mail/queue';
import type { Job } from '../../services';
import { accounts } from '../auth';
import { openInvitation } from './policy';
import { invitations, members, organizations } from './tables';

const mailFields = {
  to: invitations.email,
  organization: organizations.name,
  sender: members.displayName,
  senderEmail: accounts.email,
  language: invitations.language,
};

type MailFields = Record<keyof typeof mailFields, string> & { language: Language };

export const isUnsent = sql`(${invitations.awaitsMail} or ${isQueued(invitations.mailId)})`;

/** It holds no secret: only whoever signs in with the address can accept. */
function mailOf(invitation: MailFields, publicUrl: string): Mail {
  const { to, organization, sender, senderEmail } = invitation;
  const say = speakers[invitation.language];
  const subject = singleSpaced(
    say('{{sender}} invites you to {{organization}}', { sender, organization }),
  );
  const paragraphs = [
    say('{{subject}}: its schedule, boards, activities and news.', { subject }),
    `${say('To join, sign in as {{email}}:', { email: to })}\n${publicUrl}/join`,
    say(
      'This invitation is from {{email}} and lasts {{days}} days. Nothing happens unless you accept it.',
      { email: senderEmail, days: INVITATION_DAYS },
    ),
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}

/**
 * The queue gets about a minute's worth at a time, so that notices get their turn during a large
 * import. The newest go first, so that one more invitation does not wait behind it either.
 */
export async function queueInvitationMail(
  context: Context & Pick<RequestContext, 'config'>,
): Promise<void> {
  const { db, now, config } = context;
  const room = config.mailLimits.perMinute - (await countDueMail(context));
  const next = await db
    .select({ id: invitations.id })
    .from(invitations)
    .where(and(sql`${invitations.awaitsMail}`, openInvitation(now)))
    .orderBy(desc(invitations.sentAt))
    .limit(Math.max(room, 0))
    .for('update', { skipLocked: true });
  if (next.length === 0) return;

  const taken = await db
    .update(invitations)
    .set({ awaitsMail: false, mailId: sql`gen_random_uuid()` })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(
      and(
        eq(members.id, invitations.senderId),
        isAnyOf(
          invitations.id,
          next.map(({ id }) => id),
        ),
      ),
    )
    .returning({ ...mailFields, id: sql<string>`${invitations.mailId}` });
  const mails = taken.map((each) => ({ ...mailOf(each, config.publicUrl), id: each.id }));
  await queueMail(context, mails, shiftInstant(now, INVITATION_DAYS * DAY));
}

export const mailInvitations: Job = async ({ config, database, mailer, clock }) => {
  if (mailer.delivery !== 'mail') return;
  await database.transaction((db) => queueInvitationMail({ db, now: clock(), config }));
};
