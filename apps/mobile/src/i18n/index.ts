import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { strings as activities } from '@/features/activities/strings';
import { strings as articles } from '@/features/articles/strings';
import { strings as auth } from '@/features/auth/strings';
import { strings as boards } from '@/features/boards/strings';
import { strings as inbox } from '@/features/inbox/strings';
import { strings as offboarding } from '@/features/offboarding/strings';
import { strings as organization } from '@/features/organization/strings';
import { strings as reminders } from '@/features/reminders/strings';
import { strings as schedule } from '@/features/schedule/strings';
import { strings as settings } from '@/features/settings/strings';
import { strings as threads } from '@/features/threads/strings';
import { strings as topics } from '@/features/topics/strings';

import { strings as common } from './strings';

const en = {
  common,
  activities,
  articles,
  auth,
  boards,
  inbox,
  offboarding,
  organization,
  reminders,
  schedule,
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

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Schemas and the server speak English. A translation keys `messages` by their sentences. */
export function translateMessage(message: string): string {
  const translation: unknown = i18n.getResource(i18n.language, 'messages', message, {
    keySeparator: false,
  });
  return typeof translation === 'string' ? translation : message;
}
