import type { Catalogue } from '../translator';
import activities from './activities.json';
import articles from './articles.json';
import auth from './auth.json';
import boards from './boards.json';
import common from './common.json';
import files from './files.json';
import imports from './imports.json';
import inbox from './inbox.json';
import mail from './mail.json';
import organization from './organization.json';
import schedule from './schedule.json';
import threads from './threads.json';
import topics from './topics.json';

export const catalogue: Catalogue = {
  ...activities,
  ...articles,
  ...auth,
  ...boards,
  ...common,
  ...files,
  ...imports,
  ...inbox,
  ...mail,
  ...organization,
  ...schedule,
  ...threads,
  ...topics,
};
