import { and, gt, ne, sql } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { NeedRows, ViewerToday } from '../subjects';
import { lacksMyFeedback, whereI } from './listActivities';
import { activities, signups } from './tables';
import { isSeated } from './waitingList';

export function activityNeeds({ memberId, now }: Bound<ViewerToday>): NeedRows[] {
  const hasOpenQuestions = sql`exists (
    select from ${signups}, jsonb_array_elements(${activities.questions}) as question
    where ${signups.memberId} = ${memberId} and ${signups.activityId} = ${activities.id}
      and (${signups.answers} is null
        or (question -> 'required' = 'true' and ${signups.answers} -> (question ->> 'id') is null)))`;
  const isComing = and(gt(activities.endAt, now), ne(activities.status, 'cancelled'));
  return [
    {
      need: 'questions',
      at: activities.startAt,
      where: and(whereI(isSeated), isComing, hasOpenQuestions),
    },
    { need: 'feedback', at: activities.startAt, where: lacksMyFeedback },
  ];
}
