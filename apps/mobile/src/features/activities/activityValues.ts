import { NewActivity, timingOfCopy, type ActivityDetail } from '@office/core/activities';
import { EVERYONE } from '@office/core/audiences';
import { instantAt, shiftDate, type Instant } from '@office/core/common';
import { randomUUID } from 'expo-crypto';

import { deviceZone, localDateOf } from '@/i18n/dates';

export function blankActivity(now: Instant): NewActivity {
  const date = shiftDate(localDateOf(now), 7);
  return {
    title: '',
    description: '',
    place: '',
    roomId: null,
    startAt: instantAt({ date, time: '15:00' }, deviceZone),
    endAt: instantAt({ date, time: '17:00' }, deviceZone),
    timeZone: deviceZone,
    signupDeadline: null,
    capacity: null,
    audience: EVERYONE,
    questions: [],
    templates: [],
  };
}

/** In the form, a deadline at the start is none. */
export function valuesOfActivity(activity: ActivityDetail): NewActivity {
  const { signupDeadline, startAt } = activity;
  return NewActivity.parse({
    ...activity,
    id: undefined,
    signupDeadline: signupDeadline === startAt ? null : signupDeadline,
  });
}

export function copyOfActivity(activity: ActivityDetail, now: Instant): NewActivity {
  const values = valuesOfActivity(activity);
  const timing = timingOfCopy(activity, now);
  return {
    ...values,
    ...timing,
    signupDeadline: values.signupDeadline && timing.signupDeadline,
    templates: activity.templates.map((template) => ({ ...template, id: randomUUID() })),
  };
}
