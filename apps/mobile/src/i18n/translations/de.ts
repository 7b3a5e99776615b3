import activities from './de/activities.json';
import articles from './de/articles.json';
import auth from './de/auth.json';
import boards from './de/boards.json';
import common from './de/common.json';
import files from './de/files.json';
import imports from './de/imports.json';
import inbox from './de/inbox.json';
import links from './de/links.json';
import offboarding from './de/offboarding.json';
import organization from './de/organization.json';
import reminders from './de/reminders.json';
import schedule from './de/schedule.json';
import search from './de/search.json';
import settings from './de/settings.json';
import threads from './de/threads.json';
import topics from './de/topics.json';

export { catalogue } from '@office/core/languages/de';
export { default as places } from './de/places.json';

export const strings = {
  activities,
  articles,
  auth,
  boards,
  common,
  files,
  imports,
  inbox,
  links,
  offboarding,
  organization,
  reminders,
  schedule,
  search,
  settings,
  threads,
  topics,
};
