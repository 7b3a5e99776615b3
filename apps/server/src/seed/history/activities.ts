import { HOUR, shiftInstant, type Instant } from '@office/core/common';

import { searchTextOf } from '../../features/activities/computedColumns';
import { planOf } from '../../features/activities/schedulePlan';
import { activities, activityTemplates, signups } from '../../features/activities/tables';
import { computedColumns } from '../../features/schedule/computedColumns';
import { scheduleItems } from '../../features/schedule/tables';
import { times, type Bulk } from './bulk';

interface Shape {
  startAt: Instant;
  seats: number;
  templates: number;
}

const ONCE = { allDay: false, repeatRule: 'none', repeatUntil: null } as const;

export async function addActivity(
  { orgId, now, people, faker, someone, insert }: Bulk,
  shape: Shape,
): Promise<string> {
  const { startAt } = shape;
  const activityId = faker.string.uuid();
  const holders = faker.helpers.arrayElements(people, shape.seats);
  const templates = times(shape.templates, (position) => ({
    id: faker.string.uuid(),
    activityId,
    title: faker.company.buzzPhrase(),
    daysBefore: position + 1,
    position,
  }));
  const activity = {
    title: faker.company.catchPhrase(),
    description: faker.lorem.sentences(3),
    place: faker.location.city(),
    startAt,
    endAt: shiftInstant(startAt, 2 * HOUR),
    timeZone: 'UTC',
  };
  const plan = planOf({ ...activity, roomId: null, templates }).map((item) => ({
    ...item,
    ...computedColumns({ ...item, ...ONCE }),
    sourceActivityId: activityId,
  }));

  await insert(activities, [
    {
      ...activity,
      id: activityId,
      orgId,
      organizerId: someone(),
      signupDeadline: startAt,
      signupCount: holders.length,
      searchText: searchTextOf(activity),
    },
  ]);
  await insert(activityTemplates, templates);
  await insert(
    signups,
    holders.map(({ id }, turn) => ({
      activityId,
      memberId: id,
      standing: 'seated' as const,
      turn,
      createdAt: now,
    })),
  );
  await insert(
    scheduleItems,
    holders.flatMap(({ id }) => plan.map((item) => ({ ...item, ownerId: id }))),
  );
  return activityId;
}
