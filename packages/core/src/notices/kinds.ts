import { z } from 'zod';

export const NoticeKind = z.enum([
  'meeting_added',
  'meeting_moved',
  'meeting_cancelled',
  'meeting_declined',
  'task_assigned',
  'board_handed_over',
  'activity_created',
  'activity_changed',
  'activity_cancelled',
  'activity_handed_over',
  'seat_given',
  'seat_taken_away',
  'announcement',
  'confirmation_reminder',
  'comment',
  'topic_post',
  'message',
  'reply',
  'mention',
  'audience_widened',
  'member_joined',
]);
export type NoticeKind = z.infer<typeof NoticeKind>;
