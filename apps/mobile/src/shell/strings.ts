import { strings as activities } from '@/features/activities/strings';
import { strings as articles } from '@/features/articles/strings';
import { strings as auth } from '@/features/auth/strings';
import { strings as boards } from '@/features/boards/strings';
import { strings as files } from '@/features/files/strings';
import { strings as imports } from '@/features/imports/strings';
import { strings as inbox } from '@/features/inbox/strings';
import { strings as links } from '@/features/links/strings';
import { strings as offboarding } from '@/features/offboarding/strings';
import { strings as organization } from '@/features/organization/strings';
import { strings as reminders } from '@/features/reminders/strings';
import { strings as schedule } from '@/features/schedule/strings';
import { strings as search } from '@/features/search/strings';
import { strings as settings } from '@/features/settings/strings';
import { strings as threads } from '@/features/threads/strings';
import { strings as topics } from '@/features/topics/strings';
import { startI18n } from '@/i18n';
import { strings as common } from '@/i18n/strings';

const en = {
  common,
  activities,
  articles,
  auth,
  boards,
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

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

startI18n({ en });
