import { startI18n } from '@/i18n';
import { formatZone } from '@/i18n/dates';
import { chooseLanguage } from '@/i18n/language';
import { strings as common } from '@/i18n/strings';

import { findZones, placesIn } from './zones';

startI18n({ en: { common } });

it.each([
  ['Delhi', 'Asia/Kolkata'],
  ['india', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['san francisco', 'America/Los_Angeles'],
  ['new york', 'America/New_York'],
  ['Munich', 'Europe/Berlin'],
])('finds the zone of %s first', (query, zone) => {
  expect(findZones(query, ['UTC'])[0]).toBe(zone);
});

it.each([
  ['de', 'wien', 'Europa/Wien', 'Österreich · Wien, Graz, Linz, Salzburg'],
  ['de', 'vienna', 'Europa/Wien', 'Österreich · Wien, Graz, Linz, Salzburg'],
  ['zh', '北京', '亚洲/上海', '中国 · 上海、重庆、成都、北京'],
  ['zh', '印度', '亚洲/加尔各答', '印度 · 孟买、德里、班加罗尔、海得拉巴'],
  ['zh', '纽约', '美洲/纽约', '美国 · 费城'],
])('in %s, finds %s as %s', async (language, query, name, places) => {
  await chooseLanguage(language);

  const [zone] = findZones(query, ['UTC']);

  expect([formatZone(zone), placesIn(zone)]).toEqual([name, places]);
});
