import { activitySubject } from './features/activities';
import { articleSubject } from './features/articles';
import { boardSubject, taskSubject } from './features/boards';
import { memberSubject } from './features/organization';
import { scheduleItemSubject } from './features/schedule';
import type { Subject } from './features/subjects';
import { topicSubject } from './features/topics';

/** Handed to the features that work on any kind of thing, so that none of them names one. */
export const subjects: Subject[] = [
  scheduleItemSubject,
  boardSubject,
  taskSubject,
  activitySubject,
  articleSubject,
  topicSubject,
  memberSubject,
];
