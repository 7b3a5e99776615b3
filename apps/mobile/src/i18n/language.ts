import { Language, LANGUAGES, type Catalogue } from '@office/core/languages';
import { getLocales } from 'expo-localization';
import type { ResourceLanguage } from 'i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { storageArea } from '@/platform/storage';
import { firstDayOfWeek } from '@/platform/weekStart';

import { i18n, setCatalogue } from '.';

/** The names of time zones' continents, countries and cities, by their English ones. */
type Places = Partial<Record<string, string>>;

interface Translation {
  strings: ResourceLanguage;
  catalogue: Catalogue;
  places?: Places;
}

interface LanguageState {
  /** Null follows the device. */
  choice: Language | null;
  language: Language;
  /** For dates and for the order of names. */
  locale: string;
  /** From 0 for Sunday to 6 for Saturday. */
  firstDayOfWeek: number;
  /** English needs none. */
  places?: Places;
}

// English is always there. A browser fetches another language only when it is shown.
const TRANSLATIONS: Record<Language, () => Promise<Translation>> = {
  en: () => Promise.resolve({ strings: {}, catalogue: {} }),
  de: () => import(/* webpackChunkName: 'de' */ './translations/de'),
  zh: () => import(/* webpackChunkName: 'zh' */ './translations/zh'),
};

const stored = storageArea('language');

function languageOf(tag: string | null): Language | undefined {
  return Language.safeParse(tag?.split('-')[0]).data;
}

function stateFor(choice: Language | null): LanguageState {
  const locales = getLocales();
  const [{ languageTag }] = locales;
  const wanted = locales.flatMap((locale) => languageOf(locale.languageTag) ?? []);
  const language = choice ?? wanted[0] ?? 'en';
  const device = { locale: languageTag, firstDayOfWeek };
  // The device's own formats are kept, unless they would put another language's words into dates.
  const suitsDevice = language === (languageOf(languageTag) ?? (choice ? undefined : 'en'));
  const isTraditional = /^zh-(Hant|TW|HK|MO)/.test(languageTag);
  return {
    choice,
    language,
    ...device,
    ...((!suitsDevice || isTraditional) && LANGUAGES[language]),
  };
}

export const useLanguage = create<LanguageState>(() => stateFor('en'));

async function show(choice: Language | null): Promise<void> {
  const state = stateFor(choice);
  const { language } = state;
  const { strings, catalogue, places } = await TRANSLATIONS[language]();
  for (const [feature, words] of Object.entries(strings)) {
    i18n.addResourceBundle(language, feature, words);
  }
  setCatalogue(catalogue);
  void i18n.changeLanguage(language);
  useLanguage.setState({ ...state, places });
  // Screen readers take their voice from it, and browsers the shapes of Chinese characters.
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

/** The app opens in English if the language can't be fetched. */
export async function restoreLanguage(): Promise<void> {
  await show(languageOf(await stored.read('choice')) ?? null).catch(() => undefined);
}

/** Fails, and changes nothing, if the language can't be fetched. */
export async function chooseLanguage(choice: Language | null): Promise<void> {
  await show(choice);
  await (choice ? stored.write('choice', choice) : stored.remove('choice'));
}
