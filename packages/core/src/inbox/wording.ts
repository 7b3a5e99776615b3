import { linkPath } from '../links';
import type { NoticeKind } from '../notices';
import { subjectPath } from '../subjects';
import type { Notice } from './contracts';

/** What happened, said above the subject's title. The app's strings and the e-mail share these. */
export const NOTICE_HEADLINES = {
  meeting_added: '{{actor}} added you to a meeting',
  meeting_moved: '{{actor}} moved a meeting',
  meeting_changed: '{{actor}} changed a meeting’s place or dates',
  meeting_cancelled: '{{actor}} cancelled a meeting',
  meeting_removed: '{{actor}} took you off a meeting',
  meeting_declined: '{{actor}} declined your meeting',
  meeting_handed_over: '{{actor}} handed a meeting over to you',
  room_released: '{{actor}} released the room that you booked',
  task_assigned: '{{actor}} assigned you a task',
  tasks_assigned: '{{actor}} assigned you work on a board',
  task_done: '{{actor}} finished a task',
  task_reopened: '{{actor}} reopened a task',
  task_reassigned: '{{actor}} changed the owner of a task',
  task_rescheduled: '{{actor}} changed the due date of a task',
  tasks_changed: '{{actor}} changed several tasks that you watch on a board',
  board_handed_over: '{{actor}} handed a board over to you',
  activity_created: '{{actor}} is organizing a new activity',
  activity_changed: '{{actor}} changed an activity',
  activity_cancelled: '{{actor}} cancelled an activity',
  activity_handed_over: '{{actor}} handed an activity over to you',
  activity_update: '{{actor}} posted an update',
  enrolled: '{{actor}} enrolled you in an activity',
  seat_given: 'You have a seat in an activity',
  seat_taken_away: '{{actor}} took you off an activity',
  announcement: '{{actor}} published an announcement',
  confirmation_reminder: '{{actor}} asks you to confirm an announcement',
  announcement_revised: '{{actor}} asks you to confirm a changed announcement',
  article_handed_over: '{{actor}} handed an unpublished article over to you',
  comment: '{{actor}} wrote a comment',
  topic_post: '{{actor}} posted in a topic',
  message: '{{actor}} sent you a message',
  reply: '{{actor}} replied to you',
  mention: '{{actor}} mentioned you',
  audience_widened: '{{actor}} let more people see what you wrote',
  member_joined: 'A new member joined',
  member_left: 'Someone left the organization',
  account_deleted: 'Someone deleted their account',
} as const satisfies Record<NoticeKind, string>;

/** The path of the screen that a notice opens. A meeting that is gone has none, so it opens the schedule. */
export function noticePath(notice: Notice): string {
  const { kind, subjectKind, subjectId, entryNumber, firstDate } = notice;
  if (kind === 'meeting_cancelled' || kind === 'meeting_removed') return '/';
  if (kind === 'member_left' || kind === 'account_deleted') return '/organization/log';
  const subject = { kind: subjectKind, id: subjectId };
  if (firstDate) return `${subjectPath(subject)}?occurrence=${firstDate}`;
  return linkPath({ ...subject, entryNumber });
}
