import { z } from 'zod';

/** `zh` is Simplified Chinese. */
export const Language = z.enum(['en', 'de', 'zh'], 'Choose one of the languages offered.');
export type Language = z.infer<typeof Language>;

interface Conventions {
  /** In the language itself. */
  name: string;
  /** The locale of dates and numbers where no device gives a better one. */
  locale: string;
  /** From 0 for Sunday to 6 for Saturday. Nothing where it depends on the country. */
  firstDayOfWeek?: number;
}

export const LANGUAGES: Record<Language, Conventions> = {
  en: { name: 'English', locale: 'en-GB' },
  de: { name: 'Deutsch', locale: 'de-DE', firstDayOfWeek: 1 },
  zh: { name: '简体中文', locale: 'zh-CN', firstDayOfWeek: 1 },
};
