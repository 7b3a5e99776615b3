import { Language } from '@office/core/languages';
import * as localization from 'expo-localization';

import { i18n, startI18n, translateMessage, translateName, translateTitle } from '.';
import { firstDayOfWeek, formatAgo, formatDay } from './dates';
import { chooseLanguage } from './language';
import { compareNames, inAList } from './lines';
import { strings as common } from './strings';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: true, firstWeekday: 1 }],
}));

startI18n({ en: { common } });

it.each([
  ['en-US', null, 'en', 'Mon, Jan 15, 2091', 0],
  ['de-AT', null, 'de', 'Mo., 15. Jän. 2091', 0],
  ['fr-FR de-DE', null, 'de', 'Mo., 15. Jan. 2091', 1],
  ['fr-FR', null, 'en', 'lun. 15 janv. 2091', 0],
  ['zh-Hant-TW', null, 'zh', '2091年1月15日周一', 1],
  ['en-US', 'de', 'de', 'Mo., 15. Jan. 2091', 1],
])('a device in %s with the choice %s speaks %s', async (tags, choice, ...expected) => {
  localization.getLocales.mockReturnValue(tags.split(' ').map((languageTag) => ({ languageTag })));

  await chooseLanguage(choice);

  expect([i18n.language, formatDay('2091-01-15'), firstDayOfWeek]).toEqual(expected);
});

it('counts by each language’s plural rules', async () => {
  const said = [];
  for (const language of Language.options) {
    await chooseLanguage(language);
    said.push(['14', '13'].map((day) => formatAgo(`2091-01-${day}T00:00Z`, '2091-01-15T09:00Z')));
  }

  expect(said).toEqual([
    ['1 day ago', '2 days ago'],
    ['vor 1 Tag', 'vor 2 Tagen'],
    ['1 天前', '2 天前'],
  ]);
});

it('lists Chinese names by their pinyin', async () => {
  await chooseLanguage('zh');

  expect(inAList(['张伟', '李娜', '陈静'].sort(compareNames))).toBe('陈静、李娜、张伟');
});

it('translates the server’s words, and none that people typed', async () => {
  await chooseLanguage('de');

  expect(translateMessage('The name “Done” can’t be used. Use at most 60 characters.')).toBe(
    'Der Name „Done“ ist nicht verwendbar. Verwenden Sie höchstens 60 Zeichen.',
  );
  expect(
    translateMessage('A file may hold at most 20,000 rows. Split it into smaller ones.'),
  ).toContain('20.000 Zeilen');
  expect(['Done', 'All day'].map(translateName)).toEqual(['Erledigt', 'All day']);
  expect(translateTitle('Ada, Former member')).toBe('Ada, Ehemaliges Mitglied');
});
