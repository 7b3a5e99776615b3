import { Language } from '@office/core/languages';
import regions from '@vvo/tzdb/raw-time-zones.json';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { describe, expect, it } from 'vitest';

import * as german from '../apps/mobile/src/i18n/translations/de';
import { faultsInCatalogue } from './testing/sentences';
import { englishStrings, faultsInStrings, textWithoutKey, unusedKeys } from './testing/strings';

const PLACES = [
  ...zoneNames.flatMap((zone) => zone.replaceAll('_', ' ').split('/')),
  ...regions.map(({ countryName }) => countryName),
];

it('finds no text in a screen without a key', () => {
  expect(textWithoutKey()).toEqual([]);
});

it('finds every English string used and well formed', () => {
  expect([...unusedKeys(), ...faultsInStrings(englishStrings, 'en')]).toEqual([]);
});

it.each(Language.exclude(['en']).options)('finds %s whole, with nothing to spare', async (code) => {
  const { strings, catalogue, places } = await import(
    `../apps/mobile/src/i18n/translations/${code}.ts`
  );

  expect([...faultsInStrings(strings, code), ...faultsInCatalogue(catalogue)]).toEqual([]);
  expect(PLACES.filter((place) => !places[place])).toEqual([]);
});

describe('a spoilt translation', () => {
  it('has each fault of its strings named', () => {
    const strings = structuredClone(german.strings);
    delete strings.common.back;
    delete strings.common.stars_one;
    Object.assign(strings.common, { goTo: 'Zu {{Ort}}', clear: '{{what} leeren', spare: 'Rest' });

    expect(faultsInStrings(strings, 'de').sort()).toEqual([
      'common:back: is missing',
      'common:clear: has a broken placeholder',
      'common:clear: lacks {{what}}',
      'common:goTo: is given no {{Ort}}',
      'common:goTo: lacks {{place}}',
      'common:spare: is unused',
      'common:stars: lacks the form “one”',
    ]);
  });

  it('has each fault of its catalogue named', () => {
    const catalogue = { ...german.catalogue, 'Choose at most {{max}}.': 'Weniger.', 'Hi.': 'Tag.' };
    delete catalogue['Use at most {{max}} tags.'];

    expect(faultsInCatalogue(catalogue).sort()).toEqual([
      'Choose at most {{max}}.: lacks {{max}}',
      'Hi.: is unused',
      'Use at most § tags.: is missing',
    ]);
  });
});
