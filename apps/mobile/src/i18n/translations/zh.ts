import activities from './zh/activities.json';
import articles from './zh/articles.json';
import auth from './zh/auth.json';
import boards from './zh/boards.json';
import common from './zh/common.json';
import files from './zh/files.json';
import imports from './zh/imports.json';
import inbox from './zh/inbox.json';
import links from './zh/links.json';
import offboarding from './zh/offboarding.json';
import organization from './zh/organization.json';
import reminders from './zh/reminders.json';
import schedule from './zh/schedule.json';
import search from './zh/search.json';
import settings from './zh/settings.json';
import threads from './zh/threads.json';
import topics from './zh/topics.json';

export { catalogue } from '@office/core/languages/zh';
export { default as places } from './zh/places.json';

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
