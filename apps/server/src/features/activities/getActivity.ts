import {
  ratingOf,
  statusAt,
  type Activity,
  type ActivityDetail,
  type Feedback,
  type Standing,
  type Template,
} from '@office/core/activities';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import { prepared, type Slots } from '../../db/prepared';
import { countOf, isAnyOf, jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { fileCountOf } from '../files';
import { personOf } from '../organization';
import { roomNameOf } from '../rooms';
import { activityTasksOf } from '../schedule';
import { abilitiesOn, isOrganizer, visibleActivity } from './policy';
import { answersFrom, type StoredAnswers } from './storedAnswers';
import { activities, activityTemplates as templates, feedback, signups } from './tables';
import { isSignedUp, isWaiting, waitingPlace } from './waitingList';

const EXCERPT_LENGTH = 240;

export const me = sql.placeholder('memberId');
const fromMySignup = sql`from ${signups}
  where ${signups.memberId} = ${me} and ${signups.activityId} = ${activities.id} and ${isSignedUp}`;
const response = jsonObject<Feedback>({ score: feedback.score, comment: feedback.comment });
const template = jsonObject<Template>({
  id: templates.id,
  title: templates.title,
  daysBefore: templates.daysBefore,
});

/** A statement that selects these is run with the caller's `memberId`. */
export const activityFields = {
  id: activities.id,
  orgId: activities.orgId,
  organizerId: activities.organizerId,
  organizer: personOf(activities.organizerId),
  audience: activities.audience,
  title: activities.title,
  excerpt: sql<string>`left(${activities.description}, ${EXCERPT_LENGTH})`,
  place: activities.place,
  roomId: activities.roomId,
  roomName: roomNameOf(activities.roomId),
  startAt: activities.startAt,
  endAt: activities.endAt,
  timeZone: activities.timeZone,
  signupDeadline: activities.signupDeadline,
  capacity: activities.capacity,
  signupCount: activities.signupCount,
  fileCount: fileCountOf('activity', activities.id),
  status: activities.status,
  standing: subquery<Standing | null>(sql`select ${signups.standing} ${fromMySignup}`),
  waitingPlace: subquery<number | null>(sql`select ${waitingPlace} ${fromMySignup}`),
  myFeedback: subquery<Feedback | null>(sql`select ${response} from ${feedback}
    where ${feedback.memberId} = ${me} and ${feedback.activityId} = ${activities.id}`),
  feedbackCount: activities.feedbackCount,
  scoreTotal: activities.scoreTotal,
  version: activities.version,
};

type ActivityRow = Omit<Activity, 'rating'> & { feedbackCount: number; scoreTotal: number };

/** The tallies stop here: with few responses, their total would give scores away. */
export function present(
  { caller, now }: MemberContext,
  { feedbackCount, scoreTotal, ...activity }: ActivityRow,
): Activity {
  return {
    ...activity,
    status: statusAt(activity, now),
    rating: isOrganizer(caller) ? ratingOf(feedbackCount, scoreTotal) : null,
  };
}

const selectActivities = prepared(
  (db, slots: Slots<Viewer & { ids: string[]; evenUnseen: boolean }>) =>
    db
      .select({
        row: activityFields,
        description: activities.description,
        cancelReason: activities.cancelReason,
        templates: subquery<Template[]>(sql`select ${jsonList(template, templates.position)}
        from ${templates} where ${templates.activityId} = ${activities.id}`),
        questions: activities.questions,
        myAnswers: subquery<StoredAnswers | null>(sql`select ${signups.answers} ${fromMySignup}`),
        checkedInCount: countOf(
          signups,
          and(eq(signups.activityId, activities.id), isNotNull(signups.checkedInAt)),
        ),
        myTasks: activityTasksOf(activities.id, me),
        waitingCount: countOf(signups, and(eq(signups.activityId, activities.id), isWaiting)),
      })
      .from(activities)
      .where(
        and(
          isAnyOf(activities.id, slots.ids),
          // Shown the flag, PostgreSQL would plan anew for each request in a large company.
          sql`((select ${slots.evenUnseen}::boolean) or ${visibleActivity(slots)})`,
        ),
      ),
);

async function readActivities(
  context: MemberContext,
  ids: string[],
  { evenUnseen }: { evenUnseen: boolean },
): Promise<ActivityDetail[]> {
  const { db, caller } = context;
  const rows = await selectActivities(db, { ...caller, ids, evenUnseen });
  return rows.map(({ row, ...details }) => {
    const activity = present(context, row);
    const can = abilitiesOn(activity, caller);
    const checkedInCount = can.seeParticipants ? details.checkedInCount : null;
    const myAnswers = details.myAnswers && answersFrom(details.questions, details.myAnswers);
    return { ...activity, ...details, myAnswers, checkedInCount, can };
  });
}

export function getActivity(context: MemberContext, id: string): Promise<ActivityDetail> {
  return readActivities(context, [id], { evenUnseen: false }).then(found);
}

/** Also those that the caller doesn't see, as when a removal frees seats in them. */
export function loadActivities(context: MemberContext, ids: string[]): Promise<ActivityDetail[]> {
  return readActivities(context, ids, { evenUnseen: true });
}

/** After the caller's own write, which may have put the activity out of their sight. */
export function reloadActivity(context: MemberContext, id: string): Promise<ActivityDetail> {
  return loadActivities(context, [id]).then(found);
}

/** Read after the lock is held, so that its seats and its line are as current as its row. */
export function lockActivity(context: MemberContext, id: string): Promise<ActivityDetail> {
  lockRow(context.db, activities, id);
  return getActivity(context, id);
}
